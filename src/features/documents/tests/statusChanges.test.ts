import {
  buildCustomer,
  buildInvoice,
  buildLineItem,
  buildPayment,
  buildQuote,
} from '../../../../test/support/builders';
import { createTestDependencies, type TestDependencies } from '../../../../test/support/store';
import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import { convertQuote } from '../application/convertQuote';
import { deleteDocument } from '../application/deleteDocument';
import { duplicateDocument } from '../application/duplicateDocument';
import { markPaid } from '../application/markPaid';
import { markSent } from '../application/markSent';
import { recordAnswer } from '../application/recordAnswer';
import { recordPayment } from '../application/recordPayment';
import { undeleteDocument } from '../application/undeleteDocument';
import { undoAnswer } from '../application/undoAnswer';

const CHECK = { date: '2027-03-10', method: 'check', note: '' } as const;

const acceptedQuote = buildQuote({
  status: 'accepted',
  lineItems: [buildLineItem({ quantity: 1, unitPrice: 3000 })],
  taxRate: 8,
  depositRequested: 1080,
});

async function getItem({ store }: TestDependencies, documentId: string) {
  return (await loadDocumentDetails(store, documentId)).item;
}

test('marking sent copies the customer onto the document', async () => {
  const dependencies = await createTestDependencies({
    customers: [buildCustomer()],
    documents: [buildQuote()],
  });

  await markSent(dependencies, 'quote-1');

  expect((await dependencies.store.getRecord('documents', 'quote-1')).customerSnapshot).toEqual({
    name: 'Dana Whitfield',
    billingAddress: '90 Quarry Road, Springfield',
  });
});

test('a document without a customer cannot be marked sent', async () => {
  const dependencies = await createTestDependencies({
    documents: [buildQuote({ customerId: null })],
  });

  await expect(markSent(dependencies, 'quote-1')).rejects.toMatchObject({
    userMessage: 'Choose a customer first.',
  });
});

test('an expired quote can be accepted', async () => {
  const dependencies = await createTestDependencies({
    documents: [buildQuote({ status: 'sent', validUntil: '2027-02-04' })],
  });

  await recordAnswer(dependencies, 'quote-1', 'accepted');

  expect((await getItem(dependencies, 'quote-1')).status).toBe('accepted');
});

test.each(['accepted', 'declined'] as const)(
  'undoing %s returns the quote to sent',
  async status => {
    const dependencies = await createTestDependencies({ documents: [buildQuote({ status })] });

    await undoAnswer(dependencies, 'quote-1');

    expect((await getItem(dependencies, 'quote-1')).status).toBe('sent');
  },
);

describe('convert', () => {
  test.each(['draft', 'sent', 'declined'] as const)('is refused for a %s quote', async status => {
    const dependencies = await createTestDependencies({ documents: [buildQuote({ status })] });

    await expect(convertQuote(dependencies, 'quote-1')).rejects.toMatchObject({
      userMessage: 'Only an accepted quote can become an invoice.',
    });
  });

  test('makes a draft invoice that is due in 14 days', async () => {
    const dependencies = await createTestDependencies({ documents: [acceptedQuote] });

    const invoice = await getItem(dependencies, await convertQuote(dependencies, 'quote-1'));

    expect(invoice).toMatchObject({
      number: 'INV-0001',
      status: 'draft',
      issueDate: '2027-03-10',
      dueDate: '2027-03-24',
      validUntil: null,
    });
  });

  test("keeps the quote's currency, tax and discount", async () => {
    const quote = {
      ...acceptedQuote,
      currency: 'EUR',
      discount: 10,
      discountType: 'percent' as const,
    };
    const dependencies = await createTestDependencies({ documents: [quote] });

    const invoice = await getItem(dependencies, await convertQuote(dependencies, 'quote-1'));

    expect(invoice).toMatchObject({ currency: 'EUR', total: 2916 });
  });

  test('twice at once makes one invoice', async () => {
    const dependencies = await createTestDependencies({ documents: [acceptedQuote] });

    await Promise.allSettled([
      convertQuote(dependencies, 'quote-1'),
      convertQuote(dependencies, 'quote-1'),
    ]);

    expect(await dependencies.store.listDocumentIds()).toHaveLength(2);
  });

  test('with a received deposit of 1,080 leaves 2,160 due', async () => {
    const dependencies = await createTestDependencies({ documents: [acceptedQuote] });

    const invoiceId = await convertQuote(dependencies, 'quote-1', { ...CHECK, amount: 1080 });

    expect((await getItem(dependencies, invoiceId)).balanceDue).toBe(2160);
  });

  test('without the requested deposit leaves 3,240 due', async () => {
    const dependencies = await createTestDependencies({ documents: [acceptedQuote] });

    expect(
      (await getItem(dependencies, await convertQuote(dependencies, 'quote-1'))).balanceDue,
    ).toBe(3240);
  });

  test('again, after deleting the invoice, credits the deposit to the new one', async () => {
    const dependencies = await createTestDependencies({ documents: [acceptedQuote] });
    await deleteDocument(
      dependencies,
      await convertQuote(dependencies, 'quote-1', { ...CHECK, amount: 1080 }),
    );

    const invoice = await getItem(dependencies, await convertQuote(dependencies, 'quote-1'));

    expect(invoice).toMatchObject({ number: 'INV-0002', balanceDue: 2160 });
  });
});

test("a deleted invoice's payment is credited once to the quote's next invoice", async () => {
  const dependencies = await createTestDependencies({ documents: [acceptedQuote] });
  const firstInvoiceId = await convertQuote(dependencies, 'quote-1');
  await recordPayment(dependencies, firstInvoiceId, { ...CHECK, amount: 1080 });
  await deleteDocument(dependencies, firstInvoiceId);

  const invoice = await getItem(dependencies, await convertQuote(dependencies, 'quote-1'));

  expect(invoice.balanceDue).toBe(2160);
});

test('a deleted invoice cannot come back while its quote has another', async () => {
  const dependencies = await createTestDependencies({
    documents: [acceptedQuote, buildInvoice({ sourceQuoteId: 'quote-1', deleted: true })],
  });
  await convertQuote(dependencies, 'quote-1');

  await expect(undeleteDocument(dependencies, 'invoice-1')).rejects.toMatchObject({
    userMessage: 'Q-0001 already has another invoice. Delete that one to bring this one back.',
  });
});

test("a duplicate is a draft with today's dates and no history, payment or link", async () => {
  const invoice = buildInvoice({
    status: 'sent',
    sentAt: '2027-01-06T12:00:00.000Z',
    sourceQuoteId: 'quote-1',
  });
  const dependencies = await createTestDependencies({
    documents: [acceptedQuote, invoice],
    payments: [buildPayment()],
  });

  const copy = await loadDocumentDetails(
    dependencies.store,
    await duplicateDocument(dependencies, 'invoice-1'),
  );

  expect(copy).toMatchObject({
    document: {
      number: 'INV-0002',
      status: 'draft',
      issueDate: '2027-03-10',
      sentAt: null,
      sourceQuoteId: null,
    },
    payments: [],
  });
});

describe('payments', () => {
  const createPartlyPaid = () =>
    createTestDependencies({
      documents: [buildInvoice({ status: 'sent' })],
      payments: [buildPayment({ amount: 100 })],
    });

  test('Mark paid records the remainder', async () => {
    const dependencies = await createPartlyPaid();

    await markPaid(dependencies, 'invoice-1', CHECK);

    const { payments } = await loadDocumentDetails(dependencies.store, 'invoice-1');
    expect(payments.map(payment => payment.amount)).toEqual([100, 400]);
  });

  test('an overpayment is refused', async () => {
    await expect(
      recordPayment(await createPartlyPaid(), 'invoice-1', { ...CHECK, amount: 400.01 }),
    ).rejects.toMatchObject({ userMessage: "That's more than the $400.00 still due." });
  });

  test('a payment does not edit its invoice', async () => {
    const dependencies = await createPartlyPaid();

    await recordPayment(dependencies, 'invoice-1', { ...CHECK, amount: 400 });

    expect(await getItem(dependencies, 'invoice-1')).toMatchObject({
      status: 'paid',
      updatedAt: '2027-01-05T12:00:00.000Z',
    });
  });

  test('a quote that is not accepted takes no deposit', async () => {
    const dependencies = await createTestDependencies({
      documents: [buildQuote({ status: 'sent' })],
    });

    await expect(recordPayment(dependencies, 'quote-1', { ...CHECK, amount: 1 })).rejects.toThrow(
      'recordPayment: not allowed',
    );
  });
});
