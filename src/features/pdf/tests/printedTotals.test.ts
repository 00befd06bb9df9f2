import {
  buildBusiness,
  buildInvoice,
  buildPayment,
  buildQuote,
} from '../../../../test/support/builders';
import { loadPrintedDocument, renderPlainText } from './documentRendering';

async function listTotals(...parameters: Parameters<typeof loadPrintedDocument>) {
  const { totalRows } = await loadPrintedDocument(...parameters);
  return totalRows.map(({ label, amount }) => `${label} ${amount}`);
}

test('without tax or discount there is only the total', async () => {
  expect(await listTotals(buildQuote())).toEqual(['Total $500.00']);
});

test('a percent discount and deposit show their percentages', async () => {
  const quote = buildQuote({
    taxRate: 8.25,
    discount: 10,
    discountType: 'percent',
    depositRequested: 50,
    depositType: 'percent',
  });

  expect(await listTotals(quote)).toEqual([
    'Before discount $500.00',
    'Discount 10% -$50.00',
    'Subtotal $450.00',
    'Sales tax 8.25% $37.13',
    'Total $487.13',
    'Deposit requested 50% $243.57',
    'Balance after deposit $243.56',
  ]);
});

test("a deposit that was only requested does not lower an invoice's balance due", async () => {
  expect(await listTotals(buildInvoice({ depositRequested: 200 }))).toEqual([
    'Total $500.00',
    'Deposit requested $200.00',
    'Balance after deposit $300.00',
    'Balance due $500.00',
  ]);
});

test('a payment replaces the deposit rows', async () => {
  const invoice = buildInvoice({ depositRequested: 200 });

  expect(await listTotals(invoice, { payments: [buildPayment({ amount: 150 })] })).toEqual([
    'Total $500.00',
    'Payments -$150.00',
    'Balance due $350.00',
  ]);
});

test("an invoice lists its quote's deposit and its own payments, without their notes", async () => {
  const payments = [
    buildPayment({ documentId: 'quote-1', amount: 200, note: 'Slow to pay' }),
    buildPayment({ id: 'payment-2', amount: 50, date: '2027-01-20', method: 'cash' }),
  ];
  const invoice = buildInvoice({ sourceQuoteId: 'quote-1' });

  expect(await renderPlainText(invoice, { documents: [buildQuote()], payments })).toMatch(
    /Payments received Jan 6, 2027 · Check \$200\.00 Jan 20, 2027 · Cash \$50\.00$/,
  );
});

describe('a sent invoice', () => {
  const invoice = buildInvoice({ status: 'sent' });
  const business = [buildBusiness({ paymentInstructions: 'Checks to True Line.' })];
  const partlyPaid = { business, payments: [buildPayment({ amount: 100 })] };
  const fullyPaid = { business, payments: [buildPayment({ amount: 500 })] };

  test('leads with its balance, and has no Paid mark, while partly paid', async () => {
    expect(await renderPlainText(invoice, partlyPaid)).toContain('Balance due $400.00 Description');
  });

  test('says how to pay while partly paid', async () => {
    expect(await renderPlainText(invoice, partlyPaid)).toContain('How to pay Checks to True Line.');
  });

  test('has a Paid mark when paid', async () => {
    expect(await renderPlainText(invoice, fullyPaid)).toContain('Total $500.00 Paid Description');
  });

  test('is a receipt without payment instructions when paid', async () => {
    expect(await renderPlainText(invoice, fullyPaid)).toMatch(
      /Balance due \$0\.00 Payments received .* Receipt Paid in full\. Thank you for your business\.$/,
    );
  });
});
