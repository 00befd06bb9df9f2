import { formatMoney, getCurrencySymbol, sumAmounts } from '../money';

test.each([
  [1250, 'USD', '$1,250.00'],
  [0.1234, 'USD', '$0.1234'],
  [501, 'JPY', '¥501'],
])('%d %s is shown as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency, 'en-US')).toBe(expected);
});

test('amounts add without a float error', () => {
  expect(sumAmounts([0.1, 0.2])).toBe(0.3);
});

test('a symbol that follows the amount is found', () => {
  expect(getCurrencySymbol('EUR', 'de-DE')).toBe('€');
});
