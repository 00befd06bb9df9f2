import { createTestDependencies } from '../../../../test/support/store';
import type { Preset } from '../../../shared/domain/entities/preset';
import { savePreset } from '../application/savePreset';
import { getBuiltInPreset } from '../domain/builtInPresets';

const INITIAL = getBuiltInPreset('preset-accentWall');

/** Saves `edits` from a form that opened before a restore stored `restoredFields`. */
async function saveAfterRestore(restoredFields: Partial<Preset>, edits: Partial<Preset>) {
  const dependencies = await createTestDependencies({
    presets: [{ ...INITIAL, ...restoredFields }],
  });
  await savePreset(dependencies, INITIAL, { ...INITIAL, ...edits });
  return dependencies.store.getRecord('presets', INITIAL.id);
}

test('a restored field that the form did not change is kept', async () => {
  const preset = await saveAfterRestore({ clauseIds: ['clause-access'] }, { name: 'One wall' });

  expect(preset).toMatchObject({ name: 'One wall', clauseIds: ['clause-access'] });
});

test('restored items get the quantities of an edited size', async () => {
  const { defaultInput, items } = INITIAL;
  const measurements = { ...defaultInput.measurements, lengthFeet: 30 };

  const preset = await saveAfterRestore(
    { items: items.filter(item => item.kind === 'labor') },
    { defaultInput: { ...defaultInput, measurements } },
  );

  expect(preset.items).toMatchObject([{ description: 'Paint accent wall', quantity: 3.25 }]);
});

test('saving undeletes a preset that a restore deleted', async () => {
  const preset = await saveAfterRestore({ deleted: true }, { name: 'One wall' });

  expect(preset).toMatchObject({ name: 'One wall', deleted: false });
});
