import { DEFAULT_RATES } from '../../../shared/domain/entities/rates';
import { getBuiltInPreset } from '../../presets/domain/builtInPresets';
import { createMeasuredSection, createUnmeasuredSection } from '../domain/createSection';
import { formatSectionSize } from '../../../shared/domain/measurement/formatSize';
import { formatRule, getCountNoun } from '../../../shared/domain/measurement/labels';
import { createUniqueName, suggestSectionNames } from '../domain/sectionNames';

const ROOM = getBuiltInPreset('preset-interiorRoom');

describe('the size of a section', () => {
  test.each([
    ['preset-interiorRoom', {}, '14 × 12 × 8 ft'],
    ['preset-ceilings', {}, '14 × 12 ft'],
    ['preset-interiorRoom', { basisOverrides: { wallArea: 420 } }, '420 sq ft of wall'],
    ['preset-fullInterior', { basisOverrides: { floorArea: 1850 } }, '1,850 sq ft of floor'],
    [
      'preset-cabinets',
      { measurements: { doorCount: 22, workUnitCount: 1 } },
      '22 doors, 1 drawer',
    ],
    ['preset-generalLabor', {}, ''],
  ])('%s with %j reads "%s"', (presetId, input, expected) => {
    const preset = getBuiltInPreset(presetId);

    const { section } = createMeasuredSection({ preset, rates: DEFAULT_RATES, ...input });

    expect(formatSectionSize(section, 'en-US')).toBe(expected);
  });

  test('is empty until it is measured', () => {
    const { section } = createUnmeasuredSection({ preset: ROOM, rates: DEFAULT_RATES });

    expect(formatSectionSize(section, 'en-US')).toBe('');
  });
});

test.each([
  ['wallArea', 150, true, 'hour', '150 sq ft of wall an hour, each coat'],
  ['wallArea', null, false, 'gallon', '350 sq ft of wall a gallon'],
  ['doorCount', 1.75, false, 'hour', '1.75 hours per door'],
  ['workUnitCount', 0.5, false, 'hour', '0.5 hours per patch'],
] as const)(
  'a rule on %s at %s reads as a painter says it',
  (basis, rate, isPerCoat, unit, expected) => {
    const context = { ...ROOM, workUnitLabel: 'Patches', sqftPerGallon: 350, locale: 'en-US' };

    expect(formatRule({ basis, rate, isPerCoat }, unit, context)).toBe(expected);
  },
);

test.each([
  ['Drawers', 'drawer'],
  ['Patches', 'patch'],
  ['Vanities', 'vanity'],
  ['Shelves', 'shelf'],
  ['Glass', 'glass'],
])('the singular of %s is "%s"', (workUnitLabel, expected) => {
  expect(getCountNoun('workUnitCount', 1, { ...ROOM, workUnitLabel })).toBe(expected);
});

describe('section names', () => {
  test.each([
    ['Bedroom', ['Kitchen'], 'Bedroom'],
    ['Bedroom', [' bedroom'], 'Bedroom 2'],
    ['Bedroom 2', ['Bedroom', 'Bedroom 2'], 'Bedroom 3'],
    ['Unit 12', ['Unit 12'], 'Unit 13'],
    ['Unit 1-2', ['Unit 12'], 'Unit 1-2'],
  ])('"%s" beside %j becomes "%s"', (name, existingNames, expected) => {
    expect(createUniqueName(name, existingNames)).toBe(expected);
  });

  test('a room is offered room names that are not taken', () => {
    expect(suggestSectionNames(ROOM, ['Bedroom']).slice(0, 2)).toEqual([
      'Bedroom 2',
      'Living room',
    ]);
  });

  test('part of a room is named after its preset', () => {
    expect(
      suggestSectionNames(getBuiltInPreset('preset-accentWall'), ['Bedroom']).slice(0, 2),
    ).toEqual(['Accent wall', 'Bedroom accent wall']);
  });
});
