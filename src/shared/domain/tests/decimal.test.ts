import { formatDecimalInput, parseDecimal } from '../decimal';

describe.each(['en-US', 'de-DE', 'fr-FR'])('in %s', locale => {
  test.each([
    ['42,50', 42.5],
    ['42.50', 42.5],
    ['.5', 0.5],
    ['5.', 5],
    ['0,125', 0.125],
    ['1,250.00', 1250],
    ['1.250,00', 1250],
    ['1 250,5', 1250.5],
    ['1\u202f250,5\u00a0€', 1250.5],
    ["1'250.50", 1250.5],
    ['1,25,000', 125000],
    ['$1,250.00', 1250],
    ['CA$ 12', 12],
    ['CHF 12.50', 12.5],
    ['12.50 USD', 12.5],
    ['12 kr', 12],
    ['12,50 zł', 12.5],
    ['Rs.450', 450],
    ['R12', 12],
    ['8%', 8],
    ['8 %', 8],
    ['  7  ', 7],
    ['１２', 12],
    ['٤٢٫٥', 42.5],
    ['-5', -5],
  ])('%j reads as %d', (text, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  test.each([
    '12abc',
    '12 ABC',
    '12k',
    'CHF',
    '1.2.3',
    '',
    '.',
    '$',
    '1e5',
    '1 2',
    '1,2,3',
    '--5',
    '1/2',
    '10²',
  ])('%j is not a number', text => {
    expect(parseDecimal(text, locale)).toBeNull();
  });

  test('a value with three decimals reads back from its field text', () => {
    expect(parseDecimal(formatDecimalInput(1.125, locale), locale)).toBe(1.125);
  });
});

test.each([
  ['1,250', 'en-US', 1250],
  ['1.250', 'en-US', 1.25],
  ['1,250', 'de-DE', 1.25],
  ['1.250', 'de-DE', 1250],
])('the ambiguous %j in %s reads as %d', (text, locale, expected) => {
  expect(parseDecimal(text, locale)).toBe(expected);
});
