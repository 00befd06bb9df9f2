import {
  buildBusiness,
  buildCustomer,
  buildInvoice,
  buildLineItem,
  buildQuote,
} from '../../../../test/support/builders';
import { html } from '../domain/template/html';
import { renderHtml, renderPlainText } from './documentRendering';

describe('escaping', () => {
  test('a string in nested templates is escaped once', () => {
    expect(html`<p>${html`<b>${'Oak & Elm <Unit B>'}</b>`}</p>`.source).toBe(
      '<p><b>Oak &amp; Elm &lt;Unit B&gt;</b></p>',
    );
  });

  test('no text field can add an element', async () => {
    const text = '<u>';
    const invoice = buildInvoice({
      number: text,
      serviceAddress: text,
      taxLabel: text,
      taxRate: 8,
      notes: text,
      sections: [{ id: 'section-1', name: text, measurement: null }],
      lineItems: [buildLineItem({ sectionId: 'section-1', description: text, color: text })],
      terms: [{ clauseId: null, title: text, body: text }],
    });
    const business = buildBusiness({
      name: text,
      addressLines: [text],
      phone: text,
      licenseLine: text,
      taxId: text,
      paymentInstructions: text,
      invoiceTitle: text,
    });
    const customers = [buildCustomer({ name: text, billingAddress: text })];

    expect(await renderHtml(invoice, { business: [business], customers })).not.toContain(text);
  });

  test("a number cannot end the footer's CSS string", async () => {
    expect(await renderHtml(buildQuote({ number: "Q'<" }))).toContain(
      String.raw`content: '\51 \27 \3c '`,
    );
  });

  test('line breaks are kept', async () => {
    expect(await renderHtml(buildQuote({ notes: 'Gate code 12\nDog inside' }))).toContain(
      '<span class="text">Gate code 12\nDog inside</span>',
    );
  });

  test('the page has no script and loads no resource', async () => {
    expect(await renderHtml(buildQuote())).not.toMatch(/<script|<link|src=|url\(|@import/);
  });
});

describe('header', () => {
  test('lists the business details', async () => {
    const business = buildBusiness({
      phone: '555-0142',
      email: 'office@example.com',
      licenseLine: 'License 4471',
      taxId: '12-3456789',
    });

    expect(await renderPlainText(buildQuote(), { business: [business] })).toContain(
      'True Line Painting 204 Mill Street, Springfield 555-0142 · office@example.com License 4471 Tax ID 12-3456789',
    );
  });

  test('a tax id that names its kind gets no second label', async () => {
    const business = [buildBusiness({ taxId: 'ABN 51 824 753 556' })];

    expect(await renderPlainText(buildQuote(), { business })).toContain(
      'Springfield ABN 51 824 753 556',
    );
  });

  test('a quote shows its number and dates', async () => {
    expect(await renderPlainText(buildQuote())).toContain(
      'Quote Q-0001 Issued Jan 5, 2027 Valid until Feb 4, 2027',
    );
  });

  test('an estimate is titled Estimate', async () => {
    expect(await renderPlainText(buildQuote({ isEstimate: true }))).toContain('Estimate Q-0001');
  });

  test('an invoice has the title from the settings', async () => {
    const business = [buildBusiness({ invoiceTitle: 'Tax Invoice' })];

    expect(await renderPlainText(buildInvoice(), { business })).toContain(
      'Tax Invoice INV-0001 Issued Jan 5, 2027 Due Jan 19, 2027',
    );
  });

  test('an invoice names its source quote', async () => {
    const invoice = buildInvoice({ sourceQuoteId: 'quote-1' });

    expect(await renderPlainText(invoice, { documents: [buildQuote()] })).toContain(
      'From quote Q-0001',
    );
  });

  test('a draft shows the current customer', async () => {
    expect(await renderPlainText(buildQuote())).toContain(
      'Prepared for Dana Whitfield 90 Quarry Road, Springfield Service address 18 Alder Court',
    );
  });

  test('a sent document shows the customer as they were', async () => {
    const customerSnapshot = { name: 'Dana Brooks', billingAddress: '1 Old Road' };

    expect(await renderPlainText(buildInvoice({ status: 'sent', customerSnapshot }))).toContain(
      'Bill to Dana Brooks 1 Old Road',
    );
  });
});

describe('closing', () => {
  test('a clause title ends in one punctuation mark', async () => {
    const terms = [
      { clauseId: null, title: 'Scope', body: 'Walls only.' },
      { clauseId: null, title: 'Pets?', body: 'Keep them out.' },
    ];

    expect(await renderPlainText(buildQuote({ terms }))).toContain(
      'Terms Scope. Walls only. Pets? Keep them out.',
    );
  });

  test('a clause title that ends in full-width punctuation gets no period', async () => {
    const terms = [{ clauseId: null, title: '作業範囲：', body: '壁のみ。' }];

    expect(await renderPlainText(buildQuote({ terms }))).toContain('作業範囲： 壁のみ。');
  });

  test('a quote has a signature line', async () => {
    expect(await renderPlainText(buildQuote())).toContain(
      "Accepted by (customer's signature) Date",
    );
  });

  test('a quote with clauses ends in one signature line', async () => {
    const terms = ['Scope', 'Access'].map(title => ({ clauseId: null, title, body: 'Agreed.' }));

    expect(await renderPlainText(buildQuote({ terms }))).toMatch(
      /Scope\. Agreed\. Access\. Agreed\. Accepted by \(customer's signature\) Date$/,
    );
  });

  test('an invoice has no signature line', async () => {
    expect(await renderPlainText(buildInvoice())).not.toContain('signature');
  });

  test('empty parts have no heading', async () => {
    expect(await renderPlainText(buildQuote({ serviceAddress: '' }))).not.toMatch(
      /Service address|Notes|Terms|How to pay|Payments/,
    );
  });
});
