import { createDefaultBusiness } from '../defaultBusiness';

test.each([
  ['en-US', 'letter', 'USD'],
  ['fr-CA', 'letter', 'CAD'],
  ['en-GB', 'a4', 'GBP'],
  ['de-DE', 'a4', 'EUR'],
])('%s starts with %s paper and %s', (locale, paperSize, currency) => {
  expect(createDefaultBusiness(locale)).toMatchObject({ paperSize, currency });
});
