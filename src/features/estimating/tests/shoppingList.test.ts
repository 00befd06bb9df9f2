import { buildLineItem } from '../../../../test/support/builders';
import type { LineItem } from '../../../shared/domain/entities/lineItem';
import { createShoppingList, formatCans, formatShoppingList } from '../domain/shoppingList';

function buildPaint(overrides: Partial<LineItem>) {
  return buildLineItem({
    kind: 'paint',
    unit: 'gallon',
    description: 'Wall paint',
    quantity: 1,
    ...overrides,
  });
}

function listPaints(lineItems: LineItem[]) {
  const { paints } = createShoppingList({ sections: [], lineItems });
  return paints.map(paint => [paint.title, paint.quantity]);
}

test('gallons add up by product, color and sheen, whatever the case and spaces', () => {
  const paints = listPaints([
    buildPaint({ product: 'Duration', color: 'SW 6204', sheen: 'Eggshell', quantity: 2.25 }),
    buildPaint({ product: 'duration ', color: 'sw6204', sheen: 'eggshell', description: 'Accent' }),
  ]);

  expect(paints).toEqual([['Duration, SW 6204, eggshell', 3.25]]);
});

test('another sheen is another paint', () => {
  const paints = listPaints([
    buildPaint({ color: 'White', sheen: 'Flat' }),
    buildPaint({ color: 'White', sheen: 'Satin' }),
  ]);

  expect(paints).toEqual([
    ['White, flat', 1],
    ['White, satin', 1],
  ]);
});

test('unnamed paints add up by description', () => {
  const paints = listPaints([
    buildPaint({}),
    buildPaint({ description: 'Trim paint' }),
    buildPaint({}),
  ]);

  expect(paints).toEqual([
    ['Wall paint', 2],
    ['Trim paint', 1],
  ]);
});

test.each([
  [0.25, '1 qt'],
  [0.5, '1 gal'],
  [2, '2 gal'],
  [2.25, '2 gal + 1 qt'],
  [4.75, '1 × 5 gal'],
  [12.5, '2 × 5 gal + 3 gal'],
])('%d gallons are bought as %s', (gallons, expected) => {
  expect(formatCans(gallons)).toBe(expected);
});

test('the shared text rounds each paint once, and lists supplies but no labor', () => {
  const trimPaint = buildPaint({ description: 'Trim paint', color: 'White', quantity: 0.5 });
  const lineItems = [
    buildLineItem(),
    buildLineItem({ kind: 'materials', description: 'Caulk', quantity: 6, unit: 'each' }),
    buildLineItem({ kind: 'materials', description: 'Tape', quantity: 1, unit: 'flat' }),
    trimPaint,
    trimPaint,
  ];

  const text = formatShoppingList(
    createShoppingList({ sections: [], lineItems }),
    'Q-0001',
    'en-US',
  );

  expect(text).toBe('Q-0001\n\n- White (Trim paint): 1 gal\n- Caulk: 6 each\n- Tape');
});
