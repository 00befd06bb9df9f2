import {
  buildBusiness,
  buildContent,
  buildCustomer,
  buildInvoice,
  buildLineItem,
  buildPayment,
  buildQuote,
} from '../../../../test/support/builders';
import { createTestDependencies } from '../../../../test/support/store';
import type { DocumentContent } from '../../../shared/domain/entities/document';
import { markSent } from '../application/markSent';
import { saveDocument } from '../application/saveDocument';
import { copyContent } from '../domain/createDocument';

const newQuote = { id: 'new', kind: 'quote', content: buildContent() } as const;

describe('numbering', () => {
  test.each([
    ['quote', 'Q-0001'],
    ['estimate', 'Q-0001'],
    ['invoice', 'INV-0001'],
  ] as const)('the first %s is %s', async (kind, expected) => {
    const dependencies = await createTestDependencies();

    await saveDocument(dependencies, { ...newQuote, kind });

    expect((await dependencies.store.getRecord('documents', 'new')).number).toBe(expected);
  });

  test('the number of a deleted document is skipped', async () => {
    const dependencies = await createTestDependencies({
      documents: [buildQuote({ deleted: true })],
    });

    await saveDocument(dependencies, newQuote);

    expect((await dependencies.store.getRecord('documents', 'new')).number).toBe('Q-0002');
  });

  test('two saves at once make one document and use one number', async () => {
    const dependencies = await createTestDependencies();

    await Promise.all([saveDocument(dependencies, newQuote), saveDocument(dependencies, newQuote)]);

    expect((await dependencies.store.getBusiness()).nextQuoteNo).toBe(2);
  });

  test("allocating a number does not change the business's updatedAt", async () => {
    const dependencies = await createTestDependencies({ business: [buildBusiness()] });

    await saveDocument(dependencies, newQuote);

    expect((await dependencies.store.getBusiness()).updatedAt).toBe('2027-01-05T12:00:00.000Z');
  });
});

test('a draft needs no customer or line', async () => {
  const dependencies = await createTestDependencies();

  await saveDocument(dependencies, {
    ...newQuote,
    content: buildContent({ customerId: null, lineItems: [] }),
  });

  expect(await dependencies.store.listDocumentIds()).toEqual(['new']);
});

test.each<[Partial<DocumentContent>, string]>([
  [{ discount: 500.01 }, "The discount can't be more than the lines add up to, $500.00."],
  [{ depositRequested: 500.01 }, "The deposit can't be more than the total, $500.00."],
  [{ dueDate: '2027-01-04' }, "The due date can't be before the issue date."],
  [
    { lineItems: [buildLineItem({ quantity: 100, unitPrice: 10_000_000 })] },
    'The total has to stay below $1,000,000,000.00.',
  ],
  [{ lineItems: Array(501).fill(buildLineItem()) }, 'A document can have 500 lines at most.'],
])('invalid content %# is refused', async (overrides, userMessage) => {
  const dependencies = await createTestDependencies();

  await expect(
    saveDocument(dependencies, { ...newQuote, content: buildContent(overrides) }),
  ).rejects.toMatchObject({ userMessage });
});

describe('editing a sent invoice', () => {
  async function editInvoice(
    changes: Partial<DocumentContent>,
    options: { amountPaid?: number; shouldRevertToDraft?: boolean } = {},
  ) {
    const dependencies = await createTestDependencies({
      customers: [buildCustomer(), buildCustomer({ id: 'customer-2', name: 'Priya Raman' })],
      documents: [buildInvoice()],
      payments: options.amountPaid ? [buildPayment({ amount: options.amountPaid })] : [],
    });
    await markSent(dependencies, 'invoice-1');
    const sent = await dependencies.store.getRecord('documents', 'invoice-1');
    dependencies.clock.setNow('2027-03-12T09:00:00Z');
    const content = { ...copyContent(sent), ...changes };
    await saveDocument(dependencies, { ...options, id: sent.id, kind: 'invoice', content });
    return { sent, edited: await dependencies.store.getRecord('documents', 'invoice-1') };
  }

  test('marks it revised and keeps its status', async () => {
    const { edited } = await editInvoice({ notes: 'New note' });

    expect(edited).toMatchObject({ status: 'sent', revisedAt: '2027-03-12T09:00:00.000Z' });
  });

  test('without a change writes nothing', async () => {
    const { sent, edited } = await editInvoice({});

    expect(edited).toEqual(sent);
  });

  test('can revert it to a draft', async () => {
    const { edited } = await editInvoice({ notes: 'New note' }, { shouldRevertToDraft: true });

    expect(edited).toMatchObject({ status: 'draft', sentAt: null, customerSnapshot: null });
  });

  test('for another customer copies that customer', async () => {
    const { edited } = await editInvoice({ customerId: 'customer-2' });

    expect(edited.customerSnapshot?.name).toBe('Priya Raman');
  });

  test('cannot remove every line', async () => {
    await expect(editInvoice({ lineItems: [] })).rejects.toMatchObject({
      userMessage: 'Add at least one line first.',
    });
  });

  test('cannot take the total below what was paid', async () => {
    await expect(editInvoice({ discount: 101 }, { amountPaid: 400 })).rejects.toMatchObject({
      userMessage: "The total can't be less than the $400.00 already paid.",
    });
  });

  test('cannot change the currency after a payment', async () => {
    await expect(editInvoice({ currency: 'EUR' }, { amountPaid: 400 })).rejects.toMatchObject({
      userMessage: '$400.00 has been paid, so the currency stays USD.',
    });
  });
});

test('a save is refused when the document has another updatedAt than expected', async () => {
  const dependencies = await createTestDependencies({ documents: [buildQuote()] });
  const request = { ...newQuote, id: 'quote-1', expectedUpdatedAt: '2027-01-01T00:00:00.000Z' };

  await expect(saveDocument(dependencies, request)).rejects.toMatchObject({
    userMessage: 'This quote just changed. Your changes are still here, so save again.',
  });
});

test("saving a sent quote unchanged revises it with its customer's corrected details", async () => {
  const customerSnapshot = { name: 'Dana Witfield', billingAddress: '9 Quarry Road' };
  const quote = buildQuote({ status: 'sent', customerSnapshot });
  const dependencies = await createTestDependencies({
    customers: [buildCustomer()],
    documents: [quote],
  });
  dependencies.clock.setNow('2027-03-12T09:00:00Z');

  await saveDocument(dependencies, { id: 'quote-1', kind: 'quote', content: copyContent(quote) });

  expect(await dependencies.store.getRecord('documents', 'quote-1')).toMatchObject({
    customerSnapshot: { name: 'Dana Whitfield', billingAddress: '90 Quarry Road, Springfield' },
    revisedAt: '2027-03-12T09:00:00.000Z',
  });
});
