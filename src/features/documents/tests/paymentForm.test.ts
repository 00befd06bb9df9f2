import { buildInvoice, buildListItem } from '../../../../test/support/builders';
import { createPaymentFormSchema } from '../domain/paymentForm';

const VALUES = { amount: '120', date: '2027-03-10', method: 'check', note: '' };

test.each([
  ['USD', { amount: '0' }, 'Enter more than 0.'],
  ['USD', { amount: '10.0055' }, 'Use 2 decimals at most.'],
  ['JPY', { amount: '10.5' }, 'Enter a whole number.'],
  ['USD', { date: '2027-03-11' }, 'Choose today or an earlier date.'],
])('a %s payment with %j gets %j', (currency, overrides, expectedMessage) => {
  const item = buildListItem(buildInvoice({ currency }));
  const schema = createPaymentFormSchema(item, '2027-03-10', 'en-US');

  const { error } = schema.safeParse({ ...VALUES, ...overrides });

  expect(error?.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});
