import { buildLineItem } from '../../../../test/support/builders';
import { calculateTotals, type TotalsInput } from '../totals';

function calculateWithDefaults(overrides: Partial<TotalsInput>) {
  return calculateTotals({
    lineItems: [],
    discount: 0,
    taxRate: 0,
    depositRequested: 0,
    currency: 'USD',
    ...overrides,
  });
}

const buildFlatLine = (unitPrice: number, taxable = true) =>
  buildLineItem({ quantity: 1, unitPrice, taxable });

test('1.5 × 30.15 rounds half up to 45.23', () => {
  expect(
    calculateWithDefaults({ lineItems: [buildLineItem({ quantity: 1.5, unitPrice: 30.15 })] })
      .total,
  ).toBe(45.23);
});

test('tax on three lines of 10.06 is rounded once', () => {
  const lineItems = [buildFlatLine(10.06), buildFlatLine(10.06), buildFlatLine(10.06)];

  expect(calculateWithDefaults({ lineItems, taxRate: 8 })).toMatchObject({
    tax: 2.41,
    total: 32.59,
  });
});

test('a discount is pro-rated to the taxable share', () => {
  const lineItems = [buildFlatLine(300), buildFlatLine(100, false)];

  expect(calculateWithDefaults({ lineItems, discount: 40, taxRate: 8 })).toMatchObject({
    subtotal: 360,
    tax: 21.6,
    total: 381.6,
  });
});

test('lines priced 0 have no tax', () => {
  expect(
    calculateWithDefaults({ lineItems: [buildFlatLine(0), buildFlatLine(0)], taxRate: 8 }).tax,
  ).toBe(0);
});

test('yen round to whole units', () => {
  const lineItems = [buildLineItem({ quantity: 0.5, unitPrice: 1001 })];

  expect(calculateWithDefaults({ lineItems, currency: 'JPY' }).total).toBe(501);
});

test('each line is rounded before the lines are added', () => {
  expect(
    calculateWithDefaults({ lineItems: [buildFlatLine(0.005), buildFlatLine(0.005)] }).total,
  ).toBe(0.02);
});

test('a percentage discount is a share of the lines', () => {
  expect(
    calculateWithDefaults({
      lineItems: [buildFlatLine(333.33)],
      discount: 10,
      discountType: 'percent',
    }).subtotal,
  ).toBe(300);
});

test('a percentage deposit is a share of the total with tax', () => {
  const totals = calculateWithDefaults({
    lineItems: [buildFlatLine(1000)],
    taxRate: 8,
    depositRequested: 25,
    depositType: 'percent',
  });

  expect(totals).toMatchObject({ depositAmount: 270, balanceAfterDeposit: 810 });
});
