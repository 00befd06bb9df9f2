import fc from 'fast-check';
import {
  buildCustomer,
  buildIndex,
  buildInvoice,
  buildPayment,
  buildQuote,
} from '../../../../test/support/builders';
import { summarizeDocument } from '../documentSummary';
import { calculateReceivables } from '../receivables';

const quote = buildQuote({ status: 'accepted' });
const invoice = buildInvoice({ status: 'sent', sourceQuoteId: 'quote-1' });
const deposit = buildPayment({ documentId: 'quote-1', amount: 200 });

test('a quote with a live invoice is converted', () => {
  expect(buildIndex([quote, invoice]).findItem('quote-1')?.status).toBe('converted');
});

test('a quote whose invoice is deleted is accepted', () => {
  expect(buildIndex([quote, { ...invoice, deleted: true }]).findItem('quote-1')?.status).toBe(
    'accepted',
  );
});

test("a quote's deposit lowers its invoice's balance", () => {
  expect(buildIndex([quote, invoice], [deposit]).findItem('invoice-1')?.balanceDue).toBe(300);
});

test('of two invoices from one quote, the later one gets no deposit', () => {
  const later = { ...invoice, id: 'invoice-0', createdAt: '2027-02-01T00:00:00.000Z' };

  expect(buildIndex([quote, later, invoice], [deposit]).findItem('invoice-0')?.balanceDue).toBe(
    500,
  );
});

test('a deposit in another currency is not credited', () => {
  expect(
    buildIndex([quote, { ...invoice, currency: 'EUR' }], [deposit]).findItem('invoice-1')
      ?.amountPaid,
  ).toBe(0);
});

test('a requested deposit is not a payment', () => {
  expect(
    buildIndex([buildInvoice({ depositRequested: 200 })]).findItem('invoice-1')?.balanceDue,
  ).toBe(500);
});

test('an invoice is sent again when its payment is deleted', () => {
  const payment = buildPayment({ amount: 500 });
  const index = buildIndex([invoice], [payment]);

  index.setPayment({ ...payment, deleted: true });

  expect(index.listItems()[0]?.status).toBe('sent');
});

test("a draft shows the customer's current name", () => {
  const index = buildIndex([buildQuote()]);
  index.listItems();

  index.setCustomer(buildCustomer({ name: 'Dana Reyes' }));

  expect(index.listItems()[0]?.customerName).toBe('Dana Reyes');
});

test('receivables count balances and keep currencies apart', () => {
  const euroInvoice = buildInvoice({
    id: 'euro',
    status: 'sent',
    currency: 'EUR',
    issueDate: '2027-01-01',
    dueDate: '2027-04-01',
  });
  const items = buildIndex([quote, invoice, euroInvoice], [deposit]).listItems();

  expect(calculateReceivables(items, '2027-03-10')).toEqual([
    { currency: 'USD', owed: 300, overdue: 300 },
    { currency: 'EUR', owed: 500, overdue: 0 },
  ]);
});

test('a list that is updated change by change equals one that is built at once', () => {
  const documentArbitrary = fc
    .record({
      id: fc.constantFrom('quote-1', 'invoice-1', 'invoice-2'),
      deleted: fc.boolean(),
      issueDate: fc.constantFrom('2027-01-01', '2027-01-02'),
    })
    .map(fields => ({ ...(fields.id === 'quote-1' ? quote : invoice), ...fields }));
  const paymentArbitrary = fc
    .record({
      documentId: fc.constantFrom('quote-1', 'invoice-1', 'invoice-2'),
      deleted: fc.boolean(),
    })
    .map(fields => buildPayment({ ...fields, id: fields.documentId, amount: 250 }));

  fc.assert(
    fc.property(fc.array(fc.tuple(documentArbitrary, paymentArbitrary)), changes => {
      const index = buildIndex([]);
      for (const [document, payment] of changes) {
        index.setSummary(summarizeDocument(document));
        index.listItems();
        index.setPayment(payment);
        index.listItems();
      }
      const rebuilt = buildIndex(
        changes.map(([document]) => document),
        changes.map(([, payment]) => payment),
      );

      expect(index.listItems()).toEqual(rebuilt.listItems());
    }),
    { seed: 1 },
  );
});
