import { fireEvent, screen } from '@testing-library/react-native';
import { buildLineItem, buildQuote } from '../../../../../test/support/builders';
import {
  listStoredDocuments,
  pressLabel,
  pressText,
  renderEditor,
  saveDraft,
  submitLine,
  typeInto,
  waitForEditor,
  waitForTotal,
} from '../../../../../test/support/screenDriver';

const TRIM_PAINT = { kind: 'paint', description: 'Trim paint', quantity: 1 } as const;

const TWO_ROOMS = buildQuote({
  sections: [
    { id: 'bedroom', name: 'Bedroom', measurement: null },
    { id: 'hall', name: 'Hall', measurement: null },
  ],
  lineItems: [
    buildLineItem({ id: 'walls', sectionId: 'bedroom' }),
    buildLineItem({ ...TRIM_PAINT, id: 'bedroom-trim', sectionId: 'bedroom' }),
    buildLineItem({ ...TRIM_PAINT, id: 'hall-trim', sectionId: 'hall' }),
  ],
});

async function runSectionAction(sectionName: string, actionLabel: string) {
  await pressLabel(new RegExp(`^${sectionName} section`));
  await pressLabel(actionLabel);
}

async function addPreset(presetName: string) {
  await pressLabel('Add from preset');
  await pressText(presetName);
  await pressLabel(/^Add \d+ lines?/);
  await waitForEditor();
}

test('Undo brings a deleted line back', async () => {
  await renderEditor(TWO_ROOMS);
  await pressText('Paint walls');
  await pressLabel('Delete line');
  await waitForTotal('$100.00');

  await pressText('Undo');

  expect(await screen.findByLabelText('Bedroom section, $550.00')).toBeOnTheScreen();
});

test('Undo brings a deleted section back with its lines', async () => {
  await renderEditor(TWO_ROOMS);
  await runSectionAction('Bedroom', 'Delete section');
  await waitForTotal('$50.00');

  await pressText('Undo');

  expect(await screen.findByLabelText('Bedroom section, $550.00')).toBeOnTheScreen();
});

test('the Move down accessibility action reorders lines', async () => {
  const app = await renderEditor(TWO_ROOMS);

  fireEvent(screen.getByLabelText('Reorder Paint walls'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await saveDraft();

  const [quote] = await listStoredDocuments(app);
  expect(quote?.lineItems.map(line => line.id)).toEqual(['bedroom-trim', 'walls', 'hall-trim']);
});

test('moving a line to another section updates its subtotal', async () => {
  await renderEditor(TWO_ROOMS);
  await pressText('Paint walls');

  await pressLabel('Section');
  await pressText('Hall');
  await submitLine();

  expect(screen.getByLabelText('Hall section, $550.00')).toBeOnTheScreen();
});

test('a duplicated section follows its original under a new name', async () => {
  const app = await renderEditor(TWO_ROOMS);

  await runSectionAction('Bedroom', 'Duplicate');
  await waitForTotal('$1,150.00');
  await saveDraft();

  const [quote] = await listStoredDocuments(app);
  expect(quote?.sections.map(section => section.name)).toEqual(['Bedroom', 'Bedroom 2', 'Hall']);
});

test('a renamed section keeps its lines', async () => {
  await renderEditor(TWO_ROOMS);

  await runSectionAction('Bedroom', 'Rename');
  await typeInto('Name', 'Nursery');
  await pressLabel('Save name');

  expect(await screen.findByLabelText('Nursery section, $550.00')).toBeOnTheScreen();
});

test('closing the rename sheet with a changed name asks first', async () => {
  await renderEditor(TWO_ROOMS);
  await runSectionAction('Bedroom', 'Rename');
  await typeInto('Name', 'Nursery');

  await pressLabel('Close');
  await pressLabel('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Nursery');
});

// A sheet holds a copy of its section or a term's index, which an Undo would make stale.
test('Undo is not offered while a sheet is open', async () => {
  await renderEditor(TWO_ROOMS);
  await pressText('Paint walls');
  await pressLabel('Delete line');
  await screen.findByText('Undo');

  await pressLabel(/^Bedroom section/);

  expect(screen.queryByText('Undo')).toBeNull();
});

test('a paint can be applied to every matching line', async () => {
  await renderEditor(TWO_ROOMS);
  fireEvent.press(screen.getAllByText('Trim paint')[0]!);

  await typeInto('Color', 'Pure White');
  await pressLabel('Use on matching lines');
  await submitLine();

  expect(screen.getAllByText('Trim paint · Pure White')).toHaveLength(2);
});

test('a recent paint fills the fields of another line', async () => {
  await renderEditor(TWO_ROOMS);
  fireEvent.press(screen.getAllByText('Trim paint')[0]!);
  await typeInto('Product', 'Emerald');
  await typeInto('Color', 'Pure White');
  await submitLine();

  await pressText('Trim paint');
  await pressText('Emerald, Pure White');

  expect(screen.getByLabelText('Color')).toHaveDisplayValue('Pure White');
});

test('adding a preset twice adds its clauses once', async () => {
  const app = await renderEditor(buildQuote());

  await addPreset('Interior room');
  await addPreset('Interior room');
  await saveDraft();

  const [quote] = await listStoredDocuments(app);
  expect(quote?.sections).toHaveLength(2);
  expect(quote?.terms.filter(term => term.clauseId === 'clause-scope')).toHaveLength(1);
});

test('removed clauses do not return with a preset added after saving', async () => {
  const app = await renderEditor(buildQuote());
  await addPreset('Interior room');
  await pressText('Workmanship warranty');
  await pressLabel('Remove clause');
  await pressLabel('Add from library');
  await pressLabel('Furniture');
  await pressLabel('Done');
  await saveDraft();

  await pressLabel('Edit');
  await addPreset('Ceilings');
  await saveDraft();

  const [quote] = await listStoredDocuments(app);
  expect(quote?.terms.map(term => term.clauseId)).toEqual([
    'clause-scope',
    'clause-colorApproval',
    'clause-preparation',
    'clause-extraCoats',
    'clause-payment',
  ]);
});

test('a one-off clause is saved on the document', async () => {
  const app = await renderEditor(buildQuote());

  await pressLabel('Write a clause');
  await typeInto('Title', 'Parking');
  await typeInto('Wording', 'The driveway stays clear.');
  await pressLabel('Save clause');
  await saveDraft();

  expect((await listStoredDocuments(app))[0]?.terms).toEqual([
    { clauseId: null, title: 'Parking', body: 'The driveway stays clear.' },
  ]);
});

test('measuring again updates the section and keeps a typed quantity', async () => {
  await renderEditor(buildQuote({ lineItems: [] }));
  await addPreset('Interior room');
  await pressText('Wall paint');
  await typeInto('Quantity', '7');
  await submitLine();

  await pressLabel(/ section, /);
  await pressLabel('Measure again');
  await typeInto('Length', '20');
  await pressLabel(/^Update lines/);

  expect(await screen.findByText('20 × 12 × 8 ft')).toBeOnTheScreen();
  expect(screen.getByText('7 gal × $50.00')).toBeOnTheScreen();
});

test('the line sheet changes the coat count', async () => {
  await renderEditor(buildQuote({ lineItems: [buildLineItem({ coatCount: 2 })] }));
  await pressText('Paint walls, 2 coats');

  await pressLabel('Decrease Coats');
  await submitLine();

  expect(screen.getByText('Paint walls, 1 coat')).toBeOnTheScreen();
});
