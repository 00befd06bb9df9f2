import type { Page } from '@playwright/test';
import { PRICE_DISPLAYS } from '../../src/shared/domain/entities/document';
import { openDocument, printDocument } from '../e2e/support/printDocument';
import { pressButton } from '../e2e/support/pressButton';
import {
  buildBusiness,
  buildCustomer,
  buildLineItem,
  buildPayment,
  buildQuote,
} from '../support/builders';
import { buildLongQuote, buildRoomQuote, LETTERHEAD_BUSINESS } from '../support/pdfSamples';
import { expect, test } from './support/fixtures';

const SQUARE_LOGO = { width: 512, height: 512 };

/** A toast would otherwise expire before the PDF is rendered and its pictures are taken. */
async function disableLongTimeouts(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...parameters: unknown[]) =>
        delayMs < 2000 ? setTimeout(handler, delayMs, ...parameters) : 0,
    });
  });
}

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

test('PDFs of a short quote and of five rooms', async ({ page, capturePdf }) => {
  await printDocument(page, buildQuote({ serviceAddress: '' }), {
    business: [buildBusiness({ addressLines: [] })],
    customers: [buildCustomer({ billingAddress: '' })],
  });
  await capturePdf('pdf-short');

  const roomNames = ['Living room', 'Kitchen', 'Main bedroom', 'Guest bedroom', 'Hall'];
  await printDocument(page, buildRoomQuote(roomNames), { logoSize: SQUARE_LOGO });
  await capturePdf('pdf-five-rooms');
});

test('PDFs with long names and large amounts', async ({ page, capturePdf }) => {
  const name = 'Featherstonehaugh-Cholmondeley Property Management Group LLC';
  const address = 'Attn: Accounts Payable, Suite 1400\n12800 North Meridian Parkway\nSpringfield';
  const quote = buildRoomQuote([name], { serviceAddress: address, notes: `${name}. `.repeat(14) });
  const facade = { description: `${name}, facade`, quantity: 125_000.75, unitPrice: 12.4525 };
  const lineItems = [...quote.lineItems, buildLineItem({ ...facade, unit: 'sqft' })];

  await printDocument(
    page,
    { ...quote, lineItems, currency: 'CHF' },
    {
      business: [
        { ...LETTERHEAD_BUSINESS, name, email: 'estimates@featherstonehaugh.example.com' },
      ],
      customers: [buildCustomer({ name, billingAddress: address })],
      logoSize: SQUARE_LOGO,
    },
  );
  await capturePdf('pdf-long-names');
});

test('PDFs in other scripts', async ({ page, capturePdf }) => {
  const quote = buildRoomQuote(['غرفة النوم 2'], {
    currency: 'JPY',
    serviceAddress: 'רחוב הרצל 12, תל אביב (קומה 3)',
    taxLabel: 'ضريبة',
    notes: 'Начнём работу 25 января.\nيبدأ العمل في 25 يناير.',
    terms: [
      { clauseId: null, title: '作業範囲：', body: '上記の壁と天井のみを塗装します。' },
      { clauseId: null, title: 'الضمان', body: 'نصلح أي تقشير خلال 24 شهرًا.' },
    ],
  });
  const descriptions = ['壁の下地処理と養生', 'دهان الجدران', 'Βάψιμο πόρτας', 'צבע לקירות (לבן)'];
  const lineItems = quote.lineItems.map((line, index) => ({
    ...line,
    description: descriptions[index] ?? line.description,
  }));

  await printDocument(
    page,
    { ...quote, lineItems },
    {
      business: [{ ...LETTERHEAD_BUSINESS, name: '山田塗装株式会社' }],
      customers: [buildCustomer({ name: 'شركة النور (فرع 2)', billingAddress: '12 شارع النيل' })],
    },
  );
  await capturePdf('pdf-scripts');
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

test('preview of a draft whose number is taken', async ({ page, captureScreen }) => {
  const sentQuote = buildQuote({ id: 'other', status: 'sent', deleted: true });
  await openDocument(page, buildRoomQuote(['Bedroom']), { documents: [sentQuote] });
  await page.evaluate(() => window.brushbook.storage.failAtWrite(1));
  await pressButton(page, 'Preview');
  await page.getByText('This draft needs a new number').waitFor();
  await captureScreen('preview-renumber-error');

  await disableLongTimeouts(page);
  await pressButton(page, 'Retry');
  await page.getByRole('button', { name: 'Share', disabled: false }).waitFor({ timeout: 60_000 });
  await captureScreen('preview-renumbered');
  await expect(page.getByText('This draft is now Q-0002.')).toBeVisible();
});

test('preview of a draft that lost its customer and lines', async ({ page, captureScreen }) => {
  await openDocument(page, buildQuote());
  await pressButton(page, 'Preview');
  await page.getByRole('button', { name: 'Print', disabled: false }).waitFor({ timeout: 60_000 });
  // Replaces the record as a restore would. Print then writes, which makes the screen read it.
  await page.evaluate(
    value =>
      window.brushbook.storage.setMany({
        'documents/quote-1': JSON.stringify({ formatVersion: 1, value }),
      }),
    buildQuote({ customerId: null, lineItems: [] }),
  );
  await pressButton(page, 'Print');
  await page.getByText('Not ready to preview').waitFor();
  await captureScreen('preview-not-ready');
});
