import { screen } from '@testing-library/react-native';
import { buildQuote } from '../../../../test/support/builders';
import {
  listStoredDocuments,
  pressLabel,
  pressText,
  renderAppWithRecords,
  renderEditor,
  saveDraft,
  typeInto,
  waitForEditor,
} from '../../../../test/support/screenDriver';
import { BUILT_IN_CLAUSES } from '../../terms/domain/builtInClauses';
import { getBuiltInPreset } from '../domain/builtInPresets';

const ROOM = getBuiltInPreset('preset-interiorRoom');

async function openRoomEditor() {
  const app = await renderAppWithRecords();
  await pressText('Presets');
  await pressLabel('Actions for Interior room');
  await pressLabel('Edit');
  return app;
}

test('an edited production rate also changes the quantity added without measuring', async () => {
  const app = await openRoomEditor();
  await pressText('Paint walls');
  await typeInto('Production rate', '200');
  await pressLabel('Save line');
  await pressLabel(/^Save preset/);
  await screen.findByText('Preset saved');

  const { items } = await (await app.openStore()).getRecord('presets', ROOM.id);

  expect(items[3]).toMatchObject({ quantityRule: { rate: 200 }, quantity: 3.75 });
});

test('a preset without lines is refused until one is added', async () => {
  await renderAppWithRecords();
  await pressText('Presets');
  await pressLabel('New preset');
  await typeInto('Name', 'Garage');
  await pressLabel('Save preset');
  await screen.findByText('Add at least one line.');

  await pressLabel('Add line');
  await typeInto('Description', 'Paint the door');
  await pressLabel('Save line');
  await pressLabel('Save preset · $55.00');

  expect(await screen.findByLabelText('Actions for Garage')).toBeOnTheScreen();
});

test('leaving after deleting a line asks first', async () => {
  await openRoomEditor();
  await pressText('Paint walls');
  await pressLabel('Delete line');

  await pressLabel('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('closing the clause picker with a changed selection asks first', async () => {
  await openRoomEditor();
  await pressText('7 terms');
  await pressLabel('Access');

  await pressLabel('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a failed save says so and keeps the form', async () => {
  const app = await openRoomEditor();
  await typeInto('Name', 'Standard room');
  app.services.storage.writeFaults.isFailing = true;

  await pressLabel(/^Save preset/);

  expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Standard room');
});

test('one edited built-in preset is restored', async () => {
  await renderAppWithRecords({ presets: [{ ...ROOM, name: 'Standard room' }] });
  await pressText('Presets');

  await pressLabel('Actions for Standard room');
  await pressLabel('Restore default');
  await pressLabel('Restore');

  expect(await screen.findByLabelText('Actions for Interior room')).toBeOnTheScreen();
});

test('a deleted built-in preset returns without undoing edits to the others', async () => {
  await renderAppWithRecords({ presets: [{ ...ROOM, name: 'Standard room' }] });
  await pressText('Presets');
  await pressLabel('Actions for Fence');
  await pressLabel('Delete');
  await pressLabel('Delete');
  await screen.findByText('Preset deleted');

  await pressLabel('Restore defaults');
  await pressLabel('Only the deleted ones');

  expect(await screen.findByLabelText('Actions for Fence')).toBeOnTheScreen();
  expect(screen.getByLabelText('Actions for Standard room')).toBeOnTheScreen();
});

test('adding a preset skips its deleted clauses', async () => {
  const clauses = BUILT_IN_CLAUSES.map(clause => ({
    ...clause,
    deleted: clause.topic !== 'scope',
  }));
  const app = await renderEditor(buildQuote(), { clauses });

  await pressLabel('Add from preset');
  await pressText('Interior room');
  await pressLabel(/^Add 10 lines/);
  await waitForEditor();
  await saveDraft();

  const [quote] = await listStoredDocuments(app);
  expect(quote?.terms).toMatchObject([{ clauseId: 'clause-scope' }]);
});
