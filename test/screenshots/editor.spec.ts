import type { Page } from '@playwright/test';
import { createMeasuredSection } from '../../src/features/estimating/domain/createSection';
import { getBuiltInPreset } from '../../src/features/presets/domain/builtInPresets';
import { BUILT_IN_CLAUSES } from '../../src/features/terms/domain/builtInClauses';
import type { Document } from '../../src/shared/domain/entities/document';
import { DEFAULT_RATES } from '../../src/shared/domain/entities/rates';
import { launchWithRecords } from '../e2e/support/launchWithRecords';
import { buildBusiness, buildCustomer, buildLineItem, buildQuote } from '../support/builders';
import { expect, test } from './support/fixtures';
import { pauseStorageReads } from './support/pauseStorageReads';
import { waitForStableDom } from './support/waitForStableDom';

const ROOMS = ['Bedroom', 'Hallway'].map(name =>
  createMeasuredSection({
    preset: getBuiltInPreset('preset-interiorRoom'),
    rates: DEFAULT_RATES,
    name,
  }),
);

const TWO_ROOM_QUOTE = buildQuote({
  taxRate: 8,
  depositRequested: 30,
  depositType: 'percent',
  notes: 'We can start the week of March 22.',
  sections: ROOMS.map(room => room.section),
  lineItems: ROOMS.flatMap(room => room.lineItems),
  terms: BUILT_IN_CLAUSES.slice(0, 2).map(({ id, title, body }) => ({ clauseId: id, title, body })),
});

function pressFirstButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function openEditor(page: Page, quote: Document, customer = buildCustomer()) {
  await launchWithRecords(page, {
    business: [buildBusiness()],
    customers: [customer],
    documents: [quote],
  });
  await pressFirstButton(page, /Q-0001/);
  await pressFirstButton(page, 'Edit');
  await page.getByTestId('editor-total').waitFor();
}

async function readStoredValue(page: Page, key: string) {
  return (await page.evaluate(keys => window.brushbook.storage.getMany(keys), [key]))[key];
}

test.beforeEach(({ openApp }) => openApp());

test('a new quote', async ({ page, captureScreen }) => {
  await launchWithRecords(page, { business: [buildBusiness({ defaultTaxRate: 8 })] });
  await pressFirstButton(page, 'New Quote');
  await page.getByText('No lines yet').waitFor();
  await captureScreen('editor-empty');

  await pressFirstButton(page, 'Preview');
  await page.getByText('Choose a customer first.').waitFor();
  await captureScreen('editor-missing-content');

  await pressFirstButton(page, 'Add line');
  await page.getByLabel('Quantity').fill('0');
  await pressFirstButton(page, 'Save line');
  await captureScreen('editor-line-errors');

  await page.evaluate(() => window.brushbook.launchApp());
  await page.getByText('Pick up where you left off?').waitFor();
  await captureScreen('editor-recovery');
});

test('a filled quote', async ({ page, captureScreen }) => {
  await openEditor(page, TWO_ROOM_QUOTE);
  await captureScreen('editor-filled');

  await pressFirstButton(page, /^Bedroom section/);
  await captureScreen('editor-section-menu');
  await pressFirstButton(page, 'Rename');
  await captureScreen('editor-rename-section');
  await pressFirstButton(page, 'Close');

  await pressFirstButton(page, /^Wall paint/);
  await page.getByLabel('Product', { exact: true }).fill('Duration Home');
  await page.getByLabel('Color', { exact: true }).fill('Sea Salt');
  await pressFirstButton(page, /^Save line/);
  await pressFirstButton(page, /^Wall paint/);
  await captureScreen('editor-paint-line');
  await pressFirstButton(page, 'Close');

  await page.getByRole('button', { name: 'Write a clause' }).scrollIntoViewIfNeeded();
  await captureScreen('editor-terms');

  await pressFirstButton(page, new RegExp(`^${BUILT_IN_CLAUSES[0]?.title}`));
  await captureScreen('editor-clause');
});

test('the job details', async ({ page, captureScreen }) => {
  await openEditor(page, TWO_ROOM_QUOTE);
  await pressFirstButton(page, /^Service address/);
  await captureScreen('editor-service-address');

  await pressFirstButton(page, 'Done');
  await pressFirstButton(page, /^Issue/);
  await captureScreen('editor-date');

  await pressFirstButton(page, 'Done');
  await pressFirstButton(page, 'More actions');
  await captureScreen('editor-menu');
});

test('a save that fails', async ({ page, captureScreen }) => {
  await openEditor(page, TWO_ROOM_QUOTE);
  await page.evaluate(() => (window.brushbook.storage.writeFaults.isFailing = true));
  await page.getByLabel('Notes', { exact: true }).fill('Gate code 4412');
  await pressFirstButton(page, 'Save draft');
  await page.getByText(/Couldn't save/).waitFor();
  await captureScreen('editor-save-failed');
});

test('an edit of a quote that changed meanwhile', async ({ page, captureScreen }) => {
  await openEditor(page, buildQuote());
  await page.getByLabel('Notes', { exact: true }).fill('Gate code 4412');
  await expect.poll(() => readStoredValue(page, 'state/unsavedEdits')).toContain('Gate code');
  for (const key of ['documents/quote-1', 'summaries/quote-1']) {
    const json = await readStoredValue(page, key);
    const newerJson = json!.replace('"updatedAt":"2027-01', '"updatedAt":"2027-02');
    await page.evaluate(rows => window.brushbook.storage.setMany(rows), { [key]: newerJson });
  }
  await page.evaluate(() => window.brushbook.launchApp());

  await pressFirstButton(page, 'Continue editing');
  await pressFirstButton(page, 'Save draft');
  await page.getByText('Replace the newer quote?').waitFor();
  await captureScreen('editor-replace-question');
});

test('the editor while it loads, and after it fails', async ({ page, captureScreen }) => {
  await launchWithRecords(page, { customers: [buildCustomer()], documents: [buildQuote()] });
  await pressFirstButton(page, /Q-0001/);
  await page.getByRole('button', { name: 'Duplicate' }).waitFor();
  const failReads = await pauseStorageReads(page);
  await pressFirstButton(page, 'Edit');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen('editor-loading');

  await failReads();
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('editor-error');

  await page.evaluate(() => (window.brushbook.storage.readFaults.isFailing = false));
  await pressFirstButton(page, 'Retry');
  await expect(page.getByTestId('editor-total')).toHaveText('$500.00');
});

test('the customer picker', async ({ page, captureScreen }) => {
  await openEditor(page, buildQuote({ customerId: null }));
  await page.getByText('Choose customer').click();
  await captureScreen('editor-customer-picker');

  await page.getByRole('textbox', { name: 'Search customers' }).fill('Priya Raman');
  await captureScreen('editor-customer-no-match');

  await pressFirstButton(page, 'New customer');
  await captureScreen('editor-new-customer');
});

test('the clause picker and a line with coats', async ({ page, captureScreen }) => {
  await openEditor(page, TWO_ROOM_QUOTE);
  await pressFirstButton(page, /^Paint walls/);
  await captureScreen('editor-line-coats');
  await pressFirstButton(page, 'Close');

  await pressFirstButton(page, 'Add from library');
  await captureScreen('editor-clause-picker');
});

test("a sent quote whose customer's name was corrected", async ({ page, captureScreen }) => {
  const customerSnapshot = { name: 'Dana Witfield', billingAddress: '' };
  await openEditor(page, { ...TWO_ROOM_QUOTE, status: 'sent', customerSnapshot });
  await captureScreen('editor-customer-corrected');

  await pressFirstButton(page, 'Save');
  await page.getByText('This quote was already sent').waitFor();
  await captureScreen('editor-keep-status');
});

test('a refused save scrolls to the first error', async ({ page, captureScreen }) => {
  await openEditor(page, { ...TWO_ROOM_QUOTE, discount: 9000 });

  await pressFirstButton(page, 'Save draft');

  await expect(page.getByText(/^The discount can't be more/)).toBeInViewport();
  await captureScreen('editor-discount-error');
});

test('long text and large amounts', async ({ page, captureScreen }) => {
  const name = 'Wolfeschlegelsteinhausen-Bergerdorff Property Management LLC';
  const lineItems = [
    buildLineItem({ sectionId: 'wing', description: name, quantity: 24_500.25, unitPrice: 55 }),
    buildLineItem({ id: 'line-2', description: 'Lift', unit: 'flat', quantity: 1, taxable: false }),
  ];
  const sections = [{ id: 'wing', name, measurement: null }];
  const quote = buildQuote({ sections, lineItems, taxRate: 8.875, serviceAddress: name });

  await openEditor(page, quote, buildCustomer({ name }));
  await captureScreen('editor-long-text');
});

test('dragging a line reorders it', async ({ page, captureScreen }) => {
  const lineItems = ['Sand', 'Prime', 'Paint'].map(id => buildLineItem({ id, description: id }));
  await openEditor(page, buildQuote({ lineItems }));
  const handle = page.getByRole('button', { name: 'Reorder Sand' });
  // react-native-sortables accepts a drag from 100 ms after the rows' layout.
  await waitForStableDom(page);

  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 22, y + 150, { steps: 30 });
  await page.mouse.up();
  await captureScreen('editor-reordered');
  await pressFirstButton(page, 'Save draft');

  await expect(page.getByText(/^(Sand|Prime|Paint)$/)).toHaveText(['Prime', 'Paint', 'Sand']);
});
