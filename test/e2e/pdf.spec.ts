import { buildCustomer, buildInvoice, buildLineItem } from '../support/builders';
import {
  buildLongQuote,
  buildRoomQuote,
  LETTERHEAD_BUSINESS,
  LONG_LINE_ROWS,
} from '../support/pdfSamples';
import { expect, test } from './support/fixtures';
import {
  extractPageLayouts,
  extractPageTexts,
  listOverlappingText,
  listTextInSideMargins,
  measureImages,
} from './support/pdfLayout';
import { printDocument } from './support/printDocument';

const FIVE_ROOMS = ['Living room', 'Kitchen', 'Main bedroom', 'Guest bedroom', 'Hall'];

function extractText(pdf: Buffer) {
  return extractPageTexts(pdf).join(' ');
}

test.beforeEach(({ openApp }) => openApp());

test('a customer name with markup characters is printed literally', async ({ page }) => {
  const customers = [buildCustomer({ name: 'Oak & Elm <Unit B>' })];

  const pdf = await printDocument(page, buildRoomQuote(['Bedroom']), { customers });

  expect(extractText(pdf)).toContain('Oak & Elm <Unit B>');
});

test('the slashes of a number prefix are kept on the page', async ({ page }) => {
  const pdf = await printDocument(page, buildInvoice({ number: 'INV/27/0001' }));

  expect(extractText(pdf)).toContain('INV/27/0001');
});

test('a one-total PDF holds no hours, unit prices or section amounts', async ({ page }) => {
  const quote = buildRoomQuote(['Bedroom', 'Hall'], { priceDisplay: 'oneTotal' });

  const text = extractText(await printDocument(page, quote));

  expect(text).toContain('Paint walls, 2 coats');
  expect(text).not.toMatch(/\d (h|gal)\b/);
  expect(text.match(/\$[\d,.]+/g)).toEqual(['$1,620.00', '$1,500.00', '$120.00', '$1,620.00']);
});

for (const [paperSize, expectedSize] of [
  ['letter', [612, 792]],
  ['a4', [596, 843]],
] as const) {
  test(`60 lines, one 90 rows long, and 14 clauses on ${paperSize} paper`, async ({ page }) => {
    const quote = buildLongQuote({ depositRequested: 1000 });

    const pdf = await printDocument(page, quote, {
      business: [{ ...LETTERHEAD_BUSINESS, paperSize }],
    });

    const layouts = await extractPageLayouts(pdf);
    await test.step('pages have the size of the paper', () => {
      const { width, height } = layouts[0]!;
      expect([width, height].map(Math.round)).toEqual(expectedSize);
    });

    await test.step('all text is present', () => {
      const text = extractText(pdf);
      expect(text.match(/Step \d+ of 90/g)).toEqual(LONG_LINE_ROWS);
      expect(text.match(/Tape, plastic and filler Flat \$35\.00 \$35\.00/g)).toHaveLength(12);
      expect(quote.terms.filter(({ body }) => text.includes(body))).toHaveLength(14);
    });

    await test.step('no text overlaps or enters a margin', () => {
      expect(listOverlappingText(layouts)).toEqual([]);
      expect(listTextInSideMargins(layouts)).toEqual([]);
    });

    await test.step('the totals are printed once, on one page', () => {
      const pageTexts = extractPageTexts(pdf);
      expect(pageTexts.filter(text => /Subtotal|Balance after deposit/.test(text))).toEqual([
        expect.stringMatching(
          /Subtotal \$9,000\.00.*Total \$9,720\.00.*Balance after deposit \$8,720\.00/,
        ),
      ]);
    });
  });
}

test('each page names the document', async ({ page }) => {
  const pdf = await printDocument(page, buildRoomQuote(FIVE_ROOMS, { number: 'Q/27/0001' }));

  expect(extractPageTexts(pdf)).toEqual([
    expect.stringMatching(/Q\/27\/0001 · Page 1 of 2$/),
    expect.stringMatching(/Q\/27\/0001 · Page 2 of 2$/),
  ]);
});

test('a room is not split between pages', async ({ page }) => {
  const pdf = await printDocument(page, buildRoomQuote(FIVE_ROOMS));

  expect(extractPageTexts(pdf)[1]).toMatch(/AMOUNT Guest bedroom \$750\.00/);
});

test('a wide amount moves no column out of alignment', async ({ page }) => {
  const lineItems = [
    buildLineItem(),
    buildLineItem({ id: 'line-2', quantity: 90, unitPrice: 9_999_999 }),
  ];

  const pdf = await printDocument(page, buildInvoice({ currency: 'CHF', lineItems }));

  const { boxes } = (await extractPageLayouts(pdf))[0]!;
  const [first, second] = boxes.filter(box => /^\d+ h$/.test(box.text));
  expect(Math.abs(first!.right - second!.right)).toBeLessThan(1);
});

test('unbroken long text and the largest amounts stay within the margins', async ({ page }) => {
  const longText = 'W'.repeat(120);
  const line = buildLineItem({ description: longText, quantity: 90, unitPrice: 9_999_999.1234 });
  const invoice = buildInvoice({
    number: `${longText}0001`,
    serviceAddress: longText,
    taxLabel: longText,
    taxRate: 8,
    notes: longText,
    lineItems: [line],
    terms: [{ clauseId: null, title: longText, body: longText }],
  });

  const pdf = await printDocument(page, invoice, {
    business: [{ ...LETTERHEAD_BUSINESS, name: longText, invoiceTitle: longText }],
    customers: [buildCustomer({ name: longText })],
  });

  const layouts = await extractPageLayouts(pdf);
  expect(listOverlappingText(layouts)).toEqual([]);
  expect(listTextInSideMargins(layouts)).toEqual([]);
});

for (const [logoSize, expectedSizes] of [
  [{ width: 4000, height: 3000 }, [{ width: 72, height: 54 }]],
  [{ width: 1200, height: 100 }, [{ width: 210, height: 17 }]],
  [undefined, []],
] as const) {
  const logoName = logoSize ? `a ${logoSize.width} × ${logoSize.height} logo` : 'no logo';

  test(`a one-page quote fits ${logoName} in its header, in proportion`, async ({ page }) => {
    const pdf = await printDocument(page, buildRoomQuote(['Bedroom']), { logoSize });

    expect(measureImages(pdf)).toEqual(expectedSizes);
    expect(extractPageTexts(pdf)).toEqual([expect.stringContaining('True Line Painting')]);
  });
}
