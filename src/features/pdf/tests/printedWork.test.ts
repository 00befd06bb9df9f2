import { buildLineItem, buildQuote } from '../../../../test/support/builders';
import { buildRoomQuote } from '../../../../test/support/pdfSamples';
import { DEFAULT_RATES } from '../../../shared/domain/entities/rates';
import { createMeasuredSection } from '../../estimating/domain/createSection';
import { getBuiltInPreset } from '../../presets/domain/builtInPresets';
import { renderHtml, renderPlainText } from './documentRendering';

const ROOMS = ['Bedroom', 'Hall'];

test('itemized shows section subtotals and the figures of each line', async () => {
  expect(await renderPlainText(buildRoomQuote(ROOMS))).toContain(
    'Description Quantity Price Amount Bedroom $750.00 Protect, patch and sand 2 h $50.00 $100.00 Paint walls, 2 coats 5 h $60.00 $300.00',
  );
});

test('a paint line shows product, color and sheen', async () => {
  expect(await renderPlainText(buildRoomQuote(ROOMS))).toContain(
    'Wall paint Duration Home, Sea Salt, eggshell 2.25 gal',
  );
});

test('section totals lists the work with an amount for each section', async () => {
  expect(await renderPlainText(buildRoomQuote(ROOMS, { priceDisplay: 'sectionTotals' }))).toContain(
    'Description Amount Bedroom $750.00 Protect, patch and sand Paint walls, 2 coats',
  );
});

test('one total lists the work without section amounts', async () => {
  expect(await renderPlainText(buildRoomQuote(ROOMS, { priceDisplay: 'oneTotal' }))).toContain(
    'Description Bedroom Protect, patch and sand Paint walls, 2 coats',
  );
});

test.each(['sectionTotals', 'oneTotal'] as const)(
  '%s leaves quantities, unit prices and line totals out of the markup',
  async priceDisplay => {
    const html = await renderHtml(buildRoomQuote(ROOMS, { priceDisplay }));

    expect(html).not.toMatch(/\d (h|gal)\b|\$(50|60|35|100|300|180|135)\.00/);
  },
);

test('lines outside the sections get a heading and a subtotal of their own', async () => {
  const quote = buildRoomQuote(['Bedroom'], { priceDisplay: 'sectionTotals' });
  const lineItems = [buildLineItem({ description: 'Shed' }), ...quote.lineItems];

  expect(await renderPlainText({ ...quote, lineItems })).toContain(
    'filler Other work $500.00 Shed',
  );
});

test('an empty section is left out', async () => {
  const quote = buildQuote({ sections: [{ id: 'attic', name: 'Attic', measurement: null }] });

  expect(await renderPlainText(quote)).toContain('Amount Paint walls');
});

describe('the mark on non-taxable lines', () => {
  const permit = buildLineItem({ id: 'line-2', description: 'Permit', taxable: false });

  test('is printed where taxed and untaxed lines are mixed', async () => {
    const quote = buildQuote({ taxRate: 8, lineItems: [buildLineItem(), permit] });

    expect(await renderPlainText(quote)).toContain(
      'Paint walls 10 h $50.00 $500.00 Permit Not taxed',
    );
  });

  test('is left out when no line is taxable', async () => {
    const quote = buildQuote({ taxRate: 8, lineItems: [permit] });

    expect(await renderPlainText(quote)).not.toContain('Not taxed');
  });

  test('is left out at a tax rate of 0', async () => {
    const quote = buildQuote({ taxRate: 0, lineItems: [buildLineItem(), permit] });

    expect(await renderPlainText(quote)).not.toContain('Not taxed');
  });
});

test.each([
  ['itemized', 'Kitchen 22 doors, 9 drawers $'],
  ['sectionTotals', 'Kitchen $'],
] as const)(
  'a measured section in the %s display is headed "%s"',
  async (priceDisplay, expected) => {
    const { section, lineItems } = createMeasuredSection({
      preset: getBuiltInPreset('preset-cabinets'),
      rates: DEFAULT_RATES,
      name: 'Kitchen',
      measurements: { doorCount: 22, workUnitCount: 9 },
    });

    expect(
      await renderPlainText(buildQuote({ sections: [section], lineItems, priceDisplay })),
    ).toContain(expected);
  },
);
