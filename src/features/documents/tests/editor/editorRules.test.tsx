import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildInvoice, buildLineItem, buildQuote } from '../../../../../test/support/builders';
import {
  listStoredDocuments,
  openNewEditor,
  pressLabel,
  pressText,
  renderAppWithRecords,
  renderEditor,
  saveDraft,
  typeInto,
  waitForEditor,
  waitForTotal,
} from '../../../../../test/support/screenDriver';

const TWO_LINES = [
  buildLineItem({ id: 'walls', description: 'Paint walls', quantity: 10, unitPrice: 50 }),
  buildLineItem({ id: 'door', description: 'Paint door', quantity: 2, unitPrice: 50 }),
];

describe.each([
  {
    fieldName: 'discount',
    message: "The discount can't be more than the lines add up to, $100.00.",
  },
  { fieldName: 'depositRequested', message: "The deposit can't be more than the total, $100.00." },
])('deleting a line that leaves $fieldName too high', ({ fieldName, message }) => {
  test.each(['Save draft', 'Preview'])('shows the error and blocks %s', async buttonLabel => {
    const app = await renderEditor(buildQuote({ lineItems: TWO_LINES, [fieldName]: 200 }));

    await pressText('Paint walls');
    await pressLabel('Delete line');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    await pressLabel(buttonLabel);
    await screen.findByRole('button', { name: buttonLabel, busy: false });

    expect((await listStoredDocuments(app))[0]?.lineItems).toHaveLength(2);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

test('invalid text stays in its field, with a message, and blocks saving', async () => {
  const app = await renderAppWithRecords();
  await openNewEditor('Quote');

  await typeInto('Tax rate', '8abc');
  await pressLabel('Save draft');
  await screen.findByRole('button', { name: 'Save draft', busy: false });

  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax rate')).toHaveDisplayValue('8abc');
  expect(await listStoredDocuments(app)).toEqual([]);
});

test('Preview names the missing customer and line, and saves nothing', async () => {
  const app = await renderAppWithRecords();
  await openNewEditor('Quote');

  await pressLabel('Preview');

  expect(await screen.findByText('Choose a customer first.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one line first.')).toBeOnTheScreen();
  expect(await listStoredDocuments(app)).toEqual([]);
});

test('a due date before the issue date shows its message', async () => {
  await renderEditor(buildInvoice({ issueDate: '2027-01-05' }));

  await pressLabel('Due');
  fireEvent.changeText(await screen.findByLabelText('Due picker'), '2027-01-04');

  expect(await screen.findByText("The due date can't be before the issue date.")).toBeOnTheScreen();
});

test('a discount typed with a percent sign is saved as a percentage', async () => {
  const app = await renderEditor(buildQuote());

  await typeInto('Discount', '10%');
  await waitForTotal('$450.00');
  await saveDraft();

  expect(await listStoredDocuments(app)).toMatchObject([{ discount: 10, discountType: 'percent' }]);
});

test('switching a discount of 150 to percent shows the limit', async () => {
  await renderEditor(buildQuote({ discount: 150 }));

  fireEvent.press(screen.getAllByRole('radio', { name: '%' })[0]!);

  expect(await screen.findByText('Enter 100 or less.')).toBeOnTheScreen();
});

test('an invalid line stays in its sheet with a message', async () => {
  await renderEditor(buildQuote());
  await pressText('Paint walls');

  await typeInto('Quantity', '0');
  await pressLabel('Save line');

  expect(await screen.findByText('Enter more than 0.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('0');
});

test('a sent quote cannot stay sent without a line', async () => {
  await renderEditor(buildQuote({ status: 'sent' }));
  await pressText('Paint walls');
  await pressLabel('Delete line');
  await waitForEditor();

  await pressLabel('Save');
  await pressLabel('Keep as sent');

  expect(await screen.findByText('Add at least one line first.')).toBeOnTheScreen();
});

test('switching a discount to an amount removes its percent sign', async () => {
  await renderEditor(buildQuote());
  await typeInto('Discount', '10%');

  fireEvent.press(within(screen.getByLabelText('Discount as amount or percent')).getByText('$'));

  await waitForTotal('$490.00');
  expect(screen.getByLabelText('Discount')).toHaveDisplayValue('10');
});

test('switching to a currency without a minor unit marks a fractional discount', async () => {
  await renderEditor(buildQuote({ discount: 10.5 }));

  await pressLabel('Currency');
  await typeInto('Search', 'JPY');
  await pressText(/^JPY/);

  expect(await screen.findByText('Enter a whole number.')).toBeOnTheScreen();
});
