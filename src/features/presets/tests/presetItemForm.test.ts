import { BUILT_IN_PRESETS } from '../domain/builtInPresets';
import { createPresetItem } from '../domain/createPreset';
import {
  createPresetItemSchema,
  toPresetItemValues,
  type PresetItemValues,
} from '../domain/presetItemForm';

function parseValues(typed: Partial<PresetItemValues>) {
  const item = { ...createPresetItem(), description: 'Paint walls' };
  return createPresetItemSchema(item, 'en-US').safeParse({
    ...toPresetItemValues(item, 'en-US'),
    ...typed,
  });
}

test.each(['en-US', 'de-DE'])(
  'opening and saving a built-in item in %s changes nothing',
  locale => {
    const items = BUILT_IN_PRESETS.flatMap(preset => preset.items);

    const savedItems = items.map(item =>
      createPresetItemSchema(item, locale).parse(toPresetItemValues(item, locale)),
    );

    expect(savedItems).toEqual(items);
  },
);

test('an empty coverage stands for the one in Rates', () => {
  expect(parseValues({ unit: 'gallon', basis: 'wallArea', rate: '' }).data?.quantityRule).toEqual({
    basis: 'wallArea',
    rate: null,
    isPerCoat: false,
  });
});

test.each<[Partial<PresetItemValues>, string, string]>([
  [{ description: ' ' }, 'description', 'Describe the work or the material.'],
  [{ quantity: '0' }, 'quantity', 'Enter more than 0.'],
  [{ basis: 'wallArea', rate: '' }, 'rate', 'Enter a number.'],
  [{ basis: 'wallArea', rate: '0' }, 'rate', 'Enter more than 0.'],
  [{ unit: 'gallon', basis: 'doorCount', rate: '' }, 'rate', 'Enter a number.'],
  [{ rateSource: 'fixed', fixedPrice: '-1' }, 'fixedPrice', 'Enter 0 or more.'],
])('%j is refused at %s', (typed, field, message) => {
  expect(parseValues(typed).error?.issues).toMatchObject([{ path: [field], message }]);
});
