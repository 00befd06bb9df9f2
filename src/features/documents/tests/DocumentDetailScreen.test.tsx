import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildInvoice, buildPayment, buildQuote } from '../../../../test/support/builders';
import {
  listStoredDocuments,
  pressButton,
  pressLabel,
  pressText,
  renderAppWithRecords,
  renderDocumentDetail,
  typeInto,
} from '../../../../test/support/screenDriver';
import * as timeline from '../domain/buildTimeline';

const sentInvoice = buildInvoice({ status: 'sent' });

test('Convert records a requested deposit that was received', async () => {
  await renderDocumentDetail(buildQuote({ status: 'accepted', depositRequested: 200 }));

  await pressLabel('Convert to invoice');
  await pressLabel('Yes, received');
  await pressLabel('Save and convert');

  await screen.findByRole('heading', { name: 'Invoice INV-0001' });
  expect(screen.getByText('$300.00')).toBeOnTheScreen();
});

test('going back before Convert has finished leaves the list in place', async () => {
  const { services } = await renderDocumentDetail(buildQuote({ status: 'accepted' }));
  await screen.findByLabelText('Convert to invoice');
  const resumeWrites = services.storage.writeFaults.pause();
  await pressLabel('Convert to invoice');
  await pressLabel('Back');

  await act(async () => resumeWrites());

  await screen.findByText('Invoice created');
  expect(screen.getByRole('heading', { name: 'Documents' })).toBeOnTheScreen();
});

describe('the body of the screen', () => {
  afterEach(() => jest.restoreAllMocks());

  test('renders once for Mark paid, from opening the sheet to closing it', async () => {
    await renderDocumentDetail(sentInvoice);
    await screen.findByText('Timeline');
    const buildTimeline = jest.spyOn(timeline, 'buildTimeline');

    await pressButton('Mark paid');
    await pressButton('Paid in full');

    await screen.findByLabelText('Send receipt');
    expect(buildTimeline).toHaveBeenCalledTimes(1);
  });

  test('does not render for a write while the preview covers it', async () => {
    await renderDocumentDetail(buildQuote());
    await screen.findByText('Timeline');
    const buildTimeline = jest.spyOn(timeline, 'buildTimeline');
    await pressButton('Preview');

    await pressButton('Save to Files');

    await screen.findByText('PDF saved');
    expect(buildTimeline).toHaveBeenCalledTimes(0);
  });
});

test('a tax without a label is called Tax, as in the PDF', async () => {
  await renderDocumentDetail(buildQuote({ taxLabel: '', taxRate: 8 }));

  expect(await screen.findByText('Tax 8%')).toBeOnTheScreen();
});

test.each([
  ['draft', 'This was valid until Feb 4, 2027. Edit the date before you send it.'],
  ['sent', 'This was valid until Feb 4, 2027. It can still be accepted.'],
] as const)('an expired %s quote says %j', async (status, expectedMessage) => {
  await renderDocumentDetail(buildQuote({ status }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an overpayment gets a message and keeps the typed amount', async () => {
  await renderDocumentDetail(sentInvoice);
  await pressLabel('Add payment');

  await typeInto('Amount', '500,01');
  await pressLabel('Save payment');

  expect(await screen.findByText("That's more than the $500.00 still due.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500,01');
});

test('a failed payment write keeps the sheet and says so', async () => {
  const { services } = await renderDocumentDetail(sentInvoice);
  await pressLabel('Add payment');
  await typeInto('Amount', '120');
  services.storage.failAtWrite(1);

  await pressLabel('Save payment');

  expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('120');
});

test('undoing Paid removes only the last payment', async () => {
  const remainder = buildPayment({
    id: 'remainder',
    amount: 400,
    createdAt: '2027-02-01T12:00:00.000Z',
  });
  await renderDocumentDetail(sentInvoice, { payments: [remainder, buildPayment({ amount: 100 })] });

  await pressLabel('Undo paid');
  await pressLabel('Remove payment');

  expect(await screen.findByText('$100.00 of $500.00 paid')).toBeOnTheScreen();
});

test('deleting a document says what was paid', async () => {
  await renderDocumentDetail(sentInvoice, { payments: [buildPayment({ amount: 100 })] });

  await pressLabel('More actions');
  await pressText('Delete');

  expect(await screen.findByText(/^\$100\.00 was paid on it/)).toBeOnTheScreen();
});

test('editing an accepted quote asks first', async () => {
  await renderDocumentDetail(buildQuote({ status: 'accepted' }));

  await pressLabel('Edit');

  expect(await screen.findByText('Edit this quote?')).toBeOnTheScreen();
});

test('a double tap on Duplicate makes one copy', async () => {
  const app = await renderDocumentDetail(buildQuote());
  const button = await screen.findByLabelText('Duplicate');

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByLabelText('Save draft');
  expect(await listStoredDocuments(app)).toHaveLength(2);
});

test('a damaged document can be removed from the list', async () => {
  const { services } = await renderAppWithRecords({ documents: [sentInvoice] });
  await services.storage.setMany({ 'documents/invoice-1': '{"formatVersion":1,"val' });
  await pressText(/INV-0001/);

  await pressLabel('Remove from list');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});
