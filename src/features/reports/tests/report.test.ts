import {
  buildContent,
  buildCustomer,
  buildInvoice,
  buildLineItem,
  buildPayment,
  buildQuote,
} from '../../../../test/support/builders';
import {
  createTestDependencies,
  reopenStore,
  type TestDependencies,
} from '../../../../test/support/store';
import { convertQuote } from '../../documents/application/convertQuote';
import { deleteDocument } from '../../documents/application/deleteDocument';
import { markSent } from '../../documents/application/markSent';
import { recordAnswer } from '../../documents/application/recordAnswer';
import { saveDocument } from '../../documents/application/saveDocument';
import { loadLedger } from '../application/loadLedger';
import { createReport } from '../domain/report';
import { getPeriod } from '../domain/reportPeriod';

async function loadTotals(dependencies: TestDependencies, date = '2027-01-15') {
  return createReport(await loadLedger(dependencies), getPeriod('month', date)).totals;
}

function buildSentInvoice(id: string, overrides: Parameters<typeof buildInvoice>[0] = {}) {
  return buildInvoice({ id, number: id, status: 'sent', ...overrides });
}

test('invoiced counts sent and paid invoices, and no draft, deleted invoice or quote', async () => {
  const dependencies = await createTestDependencies({
    documents: [
      buildSentInvoice('sent', { taxRate: 8 }),
      buildSentInvoice('paid'),
      buildSentInvoice('draft', { status: 'draft' }),
      buildSentInvoice('deleted', { deleted: true }),
      buildQuote({ status: 'accepted' }),
    ],
    payments: [buildPayment({ documentId: 'paid', amount: 500 })],
  });

  expect(await loadTotals(dependencies)).toEqual([
    { currency: 'USD', invoiceCount: 2, invoiced: 1040, tax: 40, paymentCount: 1, collected: 500 },
  ]);
});

test('a period includes its first and last day only', async () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];
  const dependencies = await createTestDependencies({
    documents: dates.map(issueDate => buildSentInvoice(issueDate, { issueDate })),
  });

  expect(await loadTotals(dependencies)).toMatchObject([{ invoiceCount: 2 }]);
});

test('collected goes by the date of the payment, not of the invoice', async () => {
  const dependencies = await createTestDependencies({
    documents: [buildSentInvoice('invoice-1')],
    payments: [buildPayment({ date: '2027-02-03' })],
  });

  expect(await loadTotals(dependencies, '2027-02-15')).toMatchObject([
    { invoiced: 0, collected: 100 },
  ]);
});

test('currencies are totalled apart', async () => {
  const dependencies = await createTestDependencies({
    documents: [
      buildSentInvoice('invoice-1', { currency: 'CAD' }),
      buildSentInvoice('invoice-2'),
      buildSentInvoice('invoice-3'),
    ],
    payments: [buildPayment()],
  });

  expect(await loadTotals(dependencies)).toMatchObject([
    { currency: 'USD', invoiced: 1000, collected: 0 },
    { currency: 'CAD', invoiced: 500, collected: 100 },
  ]);
});

test('a removed payment is not collected', async () => {
  const dependencies = await createTestDependencies({
    documents: [buildSentInvoice('invoice-1')],
    payments: [buildPayment({ deleted: true })],
  });

  expect(await loadTotals(dependencies)).toMatchObject([{ collected: 0 }]);
});

test("a deleted invoice's payment is still collected", async () => {
  const dependencies = await createTestDependencies({
    documents: [buildSentInvoice('invoice-1', { deleted: true })],
    payments: [buildPayment()],
  });

  expect(await loadTotals(dependencies)).toMatchObject([{ invoiced: 0, collected: 100 }]);
});

test('a payment without a readable document is collected in no currency', async () => {
  const dependencies = await createTestDependencies({ payments: [buildPayment()] });

  expect(await loadTotals(dependencies)).toMatchObject([{ currency: 'XXX', collected: 100 }]);
});

test('a report reads no document body', async () => {
  const dependencies = await reopenStore(
    await createTestDependencies({ documents: [buildSentInvoice('invoice-1')] }),
  );
  const getMany = jest.spyOn(dependencies.storage, 'getMany');

  await loadTotals(dependencies);

  const keys = getMany.mock.calls.flatMap(([requestedKeys]) => requestedKeys);
  expect(keys).toEqual([expect.stringContaining('summaries')]);
});

describe('a 3,240.00 quote with a 1,080.00 deposit', () => {
  const today = '2027-03-10';
  const deposit = { amount: 1080, date: today, method: 'check', note: '' } as const;
  let dependencies: TestDependencies;

  async function convertAndSend(receivedDeposit?: typeof deposit) {
    const invoiceId = await convertQuote(dependencies, 'quote-1', receivedDeposit);
    await markSent(dependencies, invoiceId);
    return invoiceId;
  }

  beforeEach(async () => {
    dependencies = await createTestDependencies({ customers: [buildCustomer()] });
    const lineItems = [buildLineItem({ quantity: 50, unitPrice: 60 })];
    const content = buildContent({ lineItems, taxRate: 8, depositRequested: 1080 });
    await saveDocument(dependencies, { id: 'quote-1', kind: 'quote', content });
    await markSent(dependencies, 'quote-1');
    await recordAnswer(dependencies, 'quote-1', 'accepted');
  });

  test('counts the deposit once after converting', async () => {
    await convertAndSend(deposit);

    expect(await loadTotals(dependencies, today)).toMatchObject([
      { invoiced: 3240, tax: 240, collected: 1080 },
    ]);
  });

  test('still counts the deposit after the invoice is deleted', async () => {
    await deleteDocument(dependencies, await convertAndSend(deposit));

    expect(await loadTotals(dependencies, today)).toMatchObject([{ invoiced: 0, collected: 1080 }]);
  });

  test('counts the deposit once after deleting the invoice and converting again', async () => {
    await deleteDocument(dependencies, await convertAndSend(deposit));
    await convertAndSend();

    expect(await loadTotals(dependencies, today)).toMatchObject([
      { invoiced: 3240, paymentCount: 1, collected: 1080 },
    ]);
  });

  test('collects nothing when the deposit was not received', async () => {
    await convertAndSend();

    expect(await loadTotals(dependencies, today)).toMatchObject([{ invoiced: 3240, collected: 0 }]);
  });
});
