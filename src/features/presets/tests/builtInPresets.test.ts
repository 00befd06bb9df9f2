import { CLAUSE_TOPICS } from '../../../shared/domain/entities/clause';
import { SURFACES } from '../../../shared/domain/entities/measurement';
import { presetSchema } from '../../../shared/domain/entities/preset';
import { PRESET_CATEGORIES } from '../../../shared/domain/entities/presetCategory';
import { DEFAULT_RATES } from '../../../shared/domain/entities/rates';
import { calculateLineSum } from '../../../shared/domain/totals';
import { createMeasuredSection } from '../../estimating/domain/createSection';
import { BUILT_IN_PRESETS, getBuiltInPreset } from '../domain/builtInPresets';

test.each([
  ['preset-interiorRoom', 500, 1000],
  ['preset-accentWall', 100, 400],
  ['preset-fullInterior', 3000, 7000],
  ['preset-ceilings', 180, 400],
  ['preset-trimAndDoors', 500, 3000],
  ['preset-exteriorHouse', 4500, 15000],
  ['preset-cabinets', 2500, 7000],
  ['preset-deck', 700, 4000],
  ['preset-fence', 700, 4000],
  ['preset-drywallPrep', 250, 1500],
  ['preset-wallpaperRemoval', 400, 1400],
  ['preset-commercialRepaint', 5000, 15000],
  ['preset-touchUps', 200, 500],
  ['preset-generalLabor', 400, 520],
])('the default total of %s lies between %d and %d', (presetId, minimum, maximum) => {
  const preset = getBuiltInPreset(presetId);

  const { lineItems } = createMeasuredSection({ preset, rates: DEFAULT_RATES });

  expect(calculateLineSum(lineItems, 'USD')).toBeGreaterThanOrEqual(minimum);
  expect(calculateLineSum(lineItems, 'USD')).toBeLessThanOrEqual(maximum);
});

test.each(BUILT_IN_PRESETS)('the quantities of $name are those of its default size', preset => {
  const { lineItems } = createMeasuredSection({
    preset,
    rates: DEFAULT_RATES,
    surfaces: [...SURFACES],
  });

  expect(preset.items.map(item => [item.description, item.quantity])).toEqual(
    lineItems.map(line => [line.description, line.quantity]),
  );
});

test('every category has a built-in preset', () => {
  expect([...new Set(BUILT_IN_PRESETS.map(preset => preset.category))]).toEqual(PRESET_CATEGORIES);
});

test('only general labor has no quantity rule', () => {
  const presets = BUILT_IN_PRESETS.filter(({ items }) => items.every(item => !item.quantityRule));

  expect(presets.map(preset => preset.name)).toEqual(['General labor']);
});

test('built-in presets are valid records dated at the epoch', () => {
  const timestamps = BUILT_IN_PRESETS.map(preset => presetSchema.parse(preset).updatedAt);

  expect([...new Set(timestamps)]).toEqual(['1970-01-01T00:00:00.000Z']);
});

test('built-in presets refer to built-in clauses only', () => {
  expect(CLAUSE_TOPICS.map(topic => `clause-${topic}`)).toEqual(
    expect.arrayContaining(BUILT_IN_PRESETS.flatMap(preset => preset.clauseIds)),
  );
});

test('a kitchen of 22 doors and 9 drawers takes 38.5 and 6.75 hours', () => {
  const { lineItems } = createMeasuredSection({
    preset: getBuiltInPreset('preset-cabinets'),
    rates: DEFAULT_RATES,
    measurements: { doorCount: 22, workUnitCount: 9 },
  });

  expect(lineItems.slice(3, 5)).toMatchObject([
    { description: 'Prime and paint doors', quantity: 38.5 },
    { description: 'Prime and paint drawer fronts', quantity: 6.75 },
  ]);
});

test('doors and windows do not change the price of a ceiling', () => {
  const { lineItems } = createMeasuredSection({
    preset: getBuiltInPreset('preset-ceilings'),
    rates: DEFAULT_RATES,
    measurements: { doorCount: 9, windowCount: 9 },
  });

  expect(calculateLineSum(lineItems, 'USD')).toBe(308.75);
});
