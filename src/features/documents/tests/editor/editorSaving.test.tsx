import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildQuote } from '../../../../../test/support/builders';
import {
  addLine,
  chooseCustomer,
  listStoredDocuments,
  openNewEditor,
  pressLabel,
  renderAppWithRecords,
  renderEditor,
  saveDraft,
  typeInto,
} from '../../../../../test/support/screenDriver';

test('a double tap on Save draft makes one document', async () => {
  const app = await renderAppWithRecords();
  await openNewEditor('Invoice');
  const saveButton = screen.getByLabelText('Save draft');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByLabelText('Duplicate');

  expect(await listStoredDocuments(app)).toMatchObject([{ number: 'INV-0001' }]);
});

test('an abandoned editor uses no number', async () => {
  const app = await renderAppWithRecords();
  await openNewEditor('Quote');
  await typeInto('Notes', 'Gate code 4412');
  await pressLabel('Back');
  await pressLabel('Discard');

  await openNewEditor('Quote');
  await saveDraft();

  expect(await listStoredDocuments(app)).toMatchObject([{ number: 'Q-0001', notes: '' }]);
});

test('Keep editing stays in the editor with the typed text', async () => {
  await renderEditor(buildQuote());
  await typeInto('Notes', 'Gate code 4412');

  await pressLabel('Back');
  await pressLabel('Keep editing');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Gate code 4412');
});

test('an unchanged editor closes without a question', async () => {
  await renderEditor(buildQuote());

  await pressLabel('Back');

  expect(await screen.findByLabelText('Duplicate')).toBeOnTheScreen();
});

test('a failed save keeps the form, and a second attempt succeeds', async () => {
  const app = await renderEditor(buildQuote());
  await typeInto('Notes', 'Gate code 4412');
  app.services.storage.writeFaults.isFailing = true;

  await pressLabel('Save draft');
  await screen.findByText("Couldn't save. Your changes are still here, so try again.");
  app.services.storage.writeFaults.isFailing = false;
  await saveDraft();

  expect(await listStoredDocuments(app)).toMatchObject([{ notes: 'Gate code 4412' }]);
});

test.each([
  ['Keep as sent', 'sent'],
  ['Revert to draft', 'draft'],
])('choosing "%s" for an edited sent quote stores status %s', async (choice, status) => {
  const app = await renderEditor(buildQuote({ status: 'sent' }));
  await typeInto('Notes', 'Gate code 4412');

  await pressLabel('Save');
  await pressLabel(choice);
  await screen.findByLabelText('Duplicate');

  expect(await listStoredDocuments(app)).toMatchObject([{ status, notes: 'Gate code 4412' }]);
});

test("a customer's corrected name is announced, and saving it asks about the status", async () => {
  const customerSnapshot = { name: 'Dana Witfield', billingAddress: '' };
  await renderEditor(buildQuote({ status: 'sent', customerSnapshot }));
  await screen.findByText(/^The customer's name or billing address changed/);

  await pressLabel('Save');

  expect(await screen.findByText('This quote was already sent')).toBeOnTheScreen();
});

test('a second save in one editor asks nothing', async () => {
  const app = await renderEditor(buildQuote());
  await typeInto('Notes', 'Gate code');
  await pressLabel('More actions');
  await pressLabel('Shopping list');
  await screen.findByText('Nothing to buy yet');
  await pressLabel('Back');

  await typeInto('Notes', 'Gate code 4412');
  await saveDraft();

  expect(await listStoredDocuments(app)).toMatchObject([{ notes: 'Gate code 4412' }]);
});

test('Preview saves a new quote and opens above its detail screen', async () => {
  const app = await renderAppWithRecords();
  await openNewEditor('Quote');
  await chooseCustomer('Dana Whitfield');
  await addLine({ description: 'Paint walls', quantity: '10', price: '50' });

  await pressLabel('Preview');
  await screen.findByLabelText('Share');
  await pressLabel('Back');

  expect(await screen.findByLabelText('Duplicate')).toBeOnTheScreen();
  expect(await listStoredDocuments(app)).toMatchObject([
    { customerId: 'customer-1', serviceAddress: '90 Quarry Road, Springfield' },
  ]);
});

test('Shopping list saves first', async () => {
  const app = await renderEditor(buildQuote());
  await typeInto('Notes', 'Gate code 4412');

  await pressLabel('More actions');
  await pressLabel('Shopping list');
  await screen.findByText('Nothing to buy yet');

  expect(await listStoredDocuments(app)).toMatchObject([{ notes: 'Gate code 4412' }]);
});

test('Delete returns to the list', async () => {
  const app = await renderEditor(buildQuote());
  await typeInto('Notes', 'Gate code 4412');

  await pressLabel('More actions');
  await pressLabel('Delete');
  await screen.findByText('Cancel');
  fireEvent.press(screen.getByRole('button', { name: /^Delete/ }));

  await waitFor(() => expect(screen.getByText('No documents yet')).toBeOnTheScreen());
  expect(await listStoredDocuments(app)).toMatchObject([{ deleted: true, notes: '' }]);
});
