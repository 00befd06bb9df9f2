import { screen } from '@testing-library/react-native';
import { buildLineItem, buildQuote } from '../../../../test/support/builders';
import {
  pressLabel,
  pressText,
  renderEditor,
  typeInto,
} from '../../../../test/support/screenDriver';

const QUOTE_WITH_SECTIONS = buildQuote({
  sections: [
    { id: 'kitchen', name: 'Kitchen', measurement: null },
    { id: 'hall', name: 'Hall', measurement: null },
  ],
  lineItems: [
    buildLineItem({ id: 'line-1', sectionId: 'kitchen' }),
    buildLineItem({ id: 'line-2', sectionId: 'hall' }),
  ],
});

async function openSheet(quote = buildQuote()) {
  const app = await renderEditor(quote);
  await pressLabel('More actions');
  await pressLabel('Save as preset');
  return app;
}

async function selectSection(name: string) {
  await pressLabel('Section');
  await pressText(name);
}

test("a document's lines are saved as a preset", async () => {
  const app = await openSheet();

  await typeInto('Name', 'Garage');
  await pressLabel('Save preset');
  await screen.findByText('Saved to your presets');

  const presets = await (await app.openStore()).listRecords('presets');
  expect(presets.filter(preset => !preset.builtIn)).toMatchObject([
    { name: 'Garage', items: [{ description: 'Paint walls', quantity: 10, fixedPrice: 50 }] },
  ]);
});

test('the suggested name follows the selected section', async () => {
  await openSheet(QUOTE_WITH_SECTIONS);

  await selectSection('Hall');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hall');
});

test('a typed name is kept when another section is selected', async () => {
  await openSheet(QUOTE_WITH_SECTIONS);
  await typeInto('Name', 'Gar');

  await selectSection('Hall');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gar');
});

test('closing with a typed name asks first', async () => {
  await openSheet();
  await typeInto('Name', 'Gar');

  await pressLabel('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('closing with a typed name asks first after a change of section too', async () => {
  await openSheet(QUOTE_WITH_SECTIONS);
  await typeInto('Name', 'Gar');
  await selectSection('Hall');

  await pressLabel('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
