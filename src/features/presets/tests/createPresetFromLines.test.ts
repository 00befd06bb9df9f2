import { buildLineItem } from '../../../../test/support/builders';
import type { LineItem } from '../../../shared/domain/entities/lineItem';
import { DEFAULT_RATES } from '../../../shared/domain/entities/rates';
import { createMeasuredSection } from '../../estimating/domain/createSection';
import { getBuiltInPreset } from '../domain/builtInPresets';
import { createPresetFromLines } from '../domain/createPresetFromLines';

function createRoom() {
  return createMeasuredSection({
    preset: getBuiltInPreset('preset-interiorRoom'),
    rates: DEFAULT_RATES,
    surfaces: ['walls'],
    basisOverrides: { wallArea: 600 },
  });
}

function createItem(overrides: Partial<LineItem>) {
  const group = { section: null, lineItems: [buildLineItem(overrides)] };
  return createPresetFromLines(group, [], DEFAULT_RATES).items[0];
}

test('a preset saved from a section gives that section again', () => {
  const preset = createPresetFromLines(createRoom(), [], DEFAULT_RATES);

  const { lineItems } = createMeasuredSection({ preset, rates: DEFAULT_RATES });

  expect(lineItems.map(line => [line.quantity, line.unitPrice])).toEqual([
    [1, 50],
    [2, 50],
    [8, 55],
    [3.5, 50],
    [1, 25],
  ]);
});

test('a manual quantity becomes a set amount that still names its coats', () => {
  const { section, lineItems } = createRoom();
  const manualLines = lineItems.map(line => ({ ...line, quantity: 9, isQuantityManual: true }));

  const { items } = createPresetFromLines({ section, lineItems: manualLines }, [], DEFAULT_RATES);

  expect(items[2]).toMatchObject({
    description: 'Paint walls, 2 coats',
    quantity: 9,
    quantityRule: null,
  });
});

test("a line at today's rate follows the rate", () => {
  expect(createItem({ unitPrice: 55 })).toMatchObject({ rateSource: 'labor', fixedPrice: null });
});

test('a line at another price keeps it', () => {
  expect(createItem({ unitPrice: 72 })).toMatchObject({ rateSource: 'fixed', fixedPrice: 72 });
});

test('a price per piece that equals the hourly rate stays fixed', () => {
  expect(createItem({ unit: 'each', unitPrice: 55 })).toMatchObject({ rateSource: 'fixed' });
});

test('only terms from the library become default clauses', () => {
  const terms = [
    { clauseId: 'clause-scope', title: 'Scope', body: 'Listed surfaces only.' },
    { clauseId: null, title: 'Parking', body: 'Use the alley.' },
  ];

  expect(createPresetFromLines(createRoom(), terms, DEFAULT_RATES).clauseIds).toEqual([
    'clause-scope',
  ]);
});
