import { formatPlanPrice, formatRenewalTerms } from '../domain/formatPlan';

const QUARTERLY_PLAN = {
  title: 'Brushbook Pro',
  priceText: '$24.99',
  period: { count: 3, unit: 'month' },
} as const;

test('the price of a plan names a period of several months', () => {
  expect(formatPlanPrice(QUARTERLY_PLAN)).toBe('$24.99 every 3 months');
});

test('the renewal terms name a period of several months', () => {
  expect(formatRenewalTerms(QUARTERLY_PLAN)).toBe(
    'Renews automatically every 3 months until you cancel in your store account.',
  );
});
