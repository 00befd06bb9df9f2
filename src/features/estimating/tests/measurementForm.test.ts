import type { Surface } from '../../../shared/domain/entities/measurement';
import { getBuiltInPreset } from '../../presets/domain/builtInPresets';
import { createMeasurementSchema, toMeasurementFormValues } from '../domain/measurementForm';
import type { MeasurementFormValues } from '../../../shared/domain/measurement/measurementDraft';
import { listRequiredInputs } from '../../../shared/domain/measurement/requiredInputs';
import { findMeasurementProblem } from '../domain/summarizeMeasurement';
import { BEDROOM } from './fixtures';

type TypedFields = {
  [Group in 'feet' | 'inches' | 'counts' | 'sizes']?: Partial<MeasurementFormValues[Group]>;
} & { surfaces?: Surface[] };

const ROOM = getBuiltInPreset('preset-interiorRoom');

function parseFields(typed: TypedFields, preset = ROOM) {
  const values = toMeasurementFormValues(preset.defaultInput, 'en-US');
  return createMeasurementSchema(preset, preset.defaultInput, 'en-US').safeParse({
    surfaces: typed.surfaces ?? values.surfaces,
    feet: { ...values.feet, ...typed.feet },
    inches: { ...values.inches, ...typed.inches },
    counts: { ...values.counts, ...typed.counts },
    sizes: { ...values.sizes, ...typed.sizes },
  });
}

test.each([
  ['preset-cabinets', [], ['doorCount', 'workUnitCount']],
  ['preset-ceilings', ['lengthFeet', 'widthFeet'], ['coatCount']],
  ['preset-fence', ['lengthFeet', 'heightFeet'], ['coatCount']],
  ['preset-generalLabor', [], []],
  [
    'preset-exteriorHouse',
    ['lengthFeet', 'widthFeet', 'heightFeet', 'gableRiseFeet'],
    ['doorCount', 'windowCount', 'coatCount', 'gableCount'],
  ],
])('%s asks only for what its rules use', (presetId, dimensions, counts) => {
  const preset = getBuiltInPreset(presetId);

  expect(listRequiredInputs(preset, preset.defaultInput.surfaces)).toMatchObject({
    dimensions,
    counts,
  });
});

test('the defaults are read back unchanged', () => {
  expect(parseFields({}).data).toEqual(ROOM.defaultInput);
});

test('inches are added to feet', () => {
  expect(parseFields({ inches: { lengthFeet: '6' } }).data?.measurements.lengthFeet).toBe(14.5);
});

test.each([
  ['6"', 14.5],
  ['6 in', 14.5],
  ['1 1/2', 14.125],
  ['1½”', 14.125],
  ['3/4', 14.0625],
])('the inches %s make the length %d feet', (text, expected) => {
  const { data } = parseFields({ inches: { lengthFeet: text } });

  expect(data?.measurements.lengthFeet).toBe(expected);
});

test('a stored length opens as feet and inches', () => {
  const measurements = { ...BEDROOM, lengthFeet: 12 + 4 / 12 };

  expect(toMeasurementFormValues({ ...ROOM.defaultInput, measurements }, 'en-US')).toMatchObject({
    feet: { lengthFeet: '12' },
    inches: { lengthFeet: '4' },
  });
});

test.each<[TypedFields, string, string]>([
  [{ feet: { lengthFeet: '-14' } }, 'feet.lengthFeet', 'Enter more than 0.'],
  [{ feet: { lengthFeet: '' } }, 'feet.lengthFeet', 'Enter more than 0.'],
  [{ feet: { lengthFeet: '1400' } }, 'feet.lengthFeet', 'Enter 300 ft or less.'],
  [{ feet: { heightFeet: '96' } }, 'feet.heightFeet', 'Enter 60 ft or less.'],
  [{ feet: { widthFeet: 'wide' } }, 'feet.widthFeet', `Enter feet, like 12.5 or 12'6".`],
  [{ inches: { widthFeet: '18' } }, 'inches.widthFeet', 'Enter 12 or less.'],
  [{ inches: { widthFeet: "6'" } }, 'inches.widthFeet', 'Enter inches, like 6 or 6 1/2.'],
  [{ counts: { doorCount: '1.5' } }, 'counts.doorCount', 'Enter a whole number.'],
  [{ counts: { coatCount: '0' } }, 'counts.coatCount', 'Enter more than 0.'],
  [{ sizes: { wallArea: '-5' } }, 'sizes.wallArea', 'Enter 0 or more.'],
])('%j is refused at %s', (typed, path, message) => {
  const issues = parseFields(typed).error?.issues;

  expect(issues?.map(issue => [issue.path.join('.'), issue.message])).toEqual([[path, message]]);
});

test('a field that no switched-on surface uses is not read', () => {
  const { data } = parseFields({ surfaces: ['ceiling'], feet: { heightFeet: 'tall' } });

  expect(data?.measurements.heightFeet).toBe(8);
});

test('a house known by its floor area needs no dimensions', () => {
  const { data } = parseFields(
    { feet: { lengthFeet: '', widthFeet: '' }, sizes: { floorArea: '1,850' } },
    getBuiltInPreset('preset-fullInterior'),
  );

  expect(data?.basisOverrides).toEqual({ floorArea: 1850 });
});

test('a size can be typed over with 0, and opens as 0 again', () => {
  const input = parseFields({ sizes: { perimeter: '0' } }).data!;

  expect(toMeasurementFormValues(input, 'en-US').sizes.perimeter).toBe('0');
});

test('a gable needs a rise', () => {
  const { error } = parseFields(
    { feet: { gableRiseFeet: '' } },
    getBuiltInPreset('preset-exteriorHouse'),
  );

  expect(error?.issues).toMatchObject([{ path: ['feet', 'gableRiseFeet'] }]);
});

test('more openings than wall is a problem', () => {
  const input = { ...ROOM.defaultInput, measurements: { ...BEDROOM, doorCount: 21 } };

  expect(findMeasurementProblem(ROOM, input, [])).toBe(
    'The doors and windows take up more than the walls. Check the sizes and counts.',
  );
});
