import { PRICE_DISPLAYS } from '../../src/shared/domain/entities/document';
import { openDocument, printDocument } from '../e2e/support/printDocument';
import { buildCustomer, buildLineItem, buildPayment } from '../support/builders';
import { buildLongQuote, buildRoomQuote, LETTERHEAD_BUSINESS } from '../support/pdfSamples';
import { test } from './support/fixtures';

const SQUARE_LOGO = { width: 512, height: 512 };

test.beforeEach(({ openApp }) => openApp());

test('PDFs in each price display', async ({ page, capturePdf }) => {
  for (const priceDisplay of PRICE_DISPLAYS) {
    const quote = buildRoomQuote(['Bedroom'], { priceDisplay, depositRequested: 200 });
    await printDocument(page, quote, { logoSize: SQUARE_LOGO });
    await capturePdf(`pdf-${priceDisplay}-letter`);

    await printDocument(page, buildLongQuote({ priceDisplay }), {
      business: [{ ...LETTERHEAD_BUSINESS, paperSize: 'a4' }],
      logoSize: { width: 4000, height: 3000 },
    });
    await capturePdf(`pdf-${priceDisplay}-a4-long`);
  }
});

test('PDFs of an invoice, partly and fully paid', async ({ page, capturePdf }) => {
  const quote = buildRoomQuote(['Bedroom'], { status: 'accepted' });
  const permit = { id: 'permit', description: 'Parking permit', quantity: 1, taxable: false };
  const invoice = buildRoomQuote(['Bedroom'], {
    id: 'invoice-1',
    type: 'invoice',
    number: 'INV/27/0001',
    status: 'sent',
    sourceQuoteId: quote.id,
    dueDate: '2027-01-19',
    validUntil: null,
    revisedAt: '2027-01-08T12:00:00.000Z',
    discount: 10,
    discountType: 'percent',
    lineItems: [...quote.lineItems, buildLineItem({ ...permit, unit: 'flat' })],
  });
  const deposit = buildPayment({ documentId: quote.id, amount: 200 });
  const remainder = buildPayment({ id: 'rest', amount: 574, date: '2027-01-18', method: 'card' });
  const records = {
    business: [{ ...LETTERHEAD_BUSINESS, invoiceTitle: 'Tax Invoice', taxId: '12-3456789' }],
    customers: [buildCustomer({ name: 'Oak & Elm <Unit B>' })],
    documents: [quote],
  };

  await printDocument(page, invoice, {
    ...records,
    payments: [deposit],
    logoSize: { width: 1200, height: 100 },
  });
  await capturePdf('pdf-invoice');
  await printDocument(page, invoice, {
    ...records,
    payments: [deposit, remainder],
  });
  await capturePdf('pdf-receipt');
});

test('preview: loading, failure, the PDF, and after sharing', async ({ page, captureScreen }) => {
  await openDocument(page, buildRoomQuote(['Bedroom', 'Hall']), { logoSize: SQUARE_LOGO });
  const resumeRenderer = await page.evaluateHandle(() => {
    window.brushbook.pdfRenderer.faults.isFailing = true;
    return window.brushbook.pdfRenderer.faults.pause();
  });
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByText('Making your PDF').waitFor();
  await captureScreen('preview-loading');

  await resumeRenderer.evaluate(resume => resume());
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('preview-error');

  await page.evaluate(() => (window.brushbook.pdfRenderer.faults.isFailing = false));
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'Share', disabled: false }).waitFor({ timeout: 60_000 });
  await captureScreen('preview');

  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('preview-mark-sent');
});

test('preview without a business name', async ({ page, captureScreen }) => {
  await openDocument(page, buildRoomQuote(['Bedroom']), {
    business: [{ ...LETTERHEAD_BUSINESS, name: '' }],
  });
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await captureScreen('preview-business-name');
});
