import type { Page } from '@playwright/test';
import { getBuiltInPreset } from '../../src/features/presets/domain/builtInPresets';
import { launchWithRecords } from '../e2e/support/launchWithRecords';
import { pressButton } from '../e2e/support/pressButton';
import { buildCustomer, buildQuote } from '../support/builders';
import { expect, test } from './support/fixtures';
import { pauseStorageReads } from './support/pauseStorageReads';

async function fillFields(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

async function openNewQuote(page: Page): Promise<void> {
  await pressButton(page, 'New document');
  await pressButton(page, 'Quote');
  await page.getByText('Choose customer').click();
  await page.getByRole('dialog').getByText('Dana Whitfield').click();
}

async function pickPreset(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Add from preset');
  await pressButton(page, new RegExp(`^${name}`));
}

async function addLines(page: Page): Promise<void> {
  await pressButton(page, /^Add \d+ lines?/);
}

async function sharePdf(page: Page): Promise<void> {
  await pressButton(page, 'Preview');
  await pressButton(page, 'Share');
  await expect(page.getByText('Mark as sent?')).toBeVisible();
}

test('the preset picker', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'sample' });
  await openNewQuote(page);
  await pressButton(page, 'Add from preset');
  await captureScreen('estimating-picker');

  await fillFields(page, { 'Search presets': 'pergola' });
  await captureScreen('estimating-picker-no-results');

  await fillFields(page, { 'Search presets': 'full' });
  await pressButton(page, /^Full interior/);
  await fillFields(page, { 'Floor area': '1850' });
  await captureScreen('estimating-full-interior');
});

test('the preset picker while it loads, and after it fails', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp({ data: 'empty' });
  await launchWithRecords(page, {
    presets: [{ ...getBuiltInPreset('preset-ceilings'), name: 'Ceiling' }],
  });
  await pressButton(page, 'New Quote');
  await page.getByText('No lines yet').waitFor();
  const failReads = await pauseStorageReads(page);
  await pressButton(page, 'Add from preset');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen('estimating-picker-loading');

  await failReads();
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('estimating-picker-error');

  await page.evaluate(() => (window.brushbook.storage.readFaults.isFailing = false));
  await pressButton(page, 'Retry');
  await expect(page.getByRole('button', { name: /^Interior room/ })).toBeVisible();
});

test('measuring a room', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'sample' });
  await openNewQuote(page);
  await pickPreset(page, 'Interior room');
  await captureScreen('estimating-room');

  await pressButton(page, 'Add inches');
  await pressButton(page, 'Type the area');
  await fillFields(page, { 'Length, inches': '6', 'Trim length': '160' });
  await captureScreen('estimating-room-inches');

  await fillFields(page, { Width: '1200', 'Height, inches': 'six' });
  await captureScreen('estimating-room-errors');

  await fillFields(page, { Width: '12', 'Height, inches': '' });
  await addLines(page);
  await page.getByLabel(/Bedroom/).click();
  await pressButton(page, 'Measure again');
  await fillFields(page, { Doors: '30' });
  await captureScreen('estimating-measure-again-problem');
});

test('five rooms', async ({ page, openApp, captureScreen, capturePdf }) => {
  test.slow();
  const rooms = [
    { name: 'Bedroom', Length: '14', Width: '12', hasCeiling: true },
    { name: 'Bedroom 2', Length: `11'6"`, Width: '10', hasCeiling: false },
    { name: 'Living room', Length: '20', Width: '15', hasCeiling: true },
    { name: 'Kitchen', Length: '12', Width: '12', hasCeiling: false },
    { name: 'Bathroom', Length: '8', Width: '6', hasCeiling: false },
  ];
  await openApp({ data: 'sample' });
  await openNewQuote(page);
  for (const { name, hasCeiling, ...dimensions } of rooms) {
    await pickPreset(page, 'Interior room');
    await page.getByRole('radio', { name, exact: true }).click();
    await page.getByRole('checkbox', { name: 'Ceiling' }).setChecked(hasCeiling);
    await fillFields(page, dimensions);
    await addLines(page);
  }
  await pickPreset(page, 'Accent wall');
  await page.getByRole('radio', { name: 'Living room accent wall' }).click();
  await captureScreen('estimating-accent-wall');
  await addLines(page);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Save as preset');
  await captureScreen('presets-save-as');
  await pressButton(page, 'Close');

  await sharePdf(page);
  await capturePdf('estimating-five-rooms');
});

test('a kitchen', async ({ page, openApp, captureScreen, capturePdf }) => {
  await openApp({ data: 'sample' });
  await openNewQuote(page);
  await pickPreset(page, 'Cabinets');
  await fillFields(page, { Doors: '22', Drawers: '9' });
  await captureScreen('estimating-cabinets');

  await addLines(page);
  await sharePdf(page);
  await capturePdf('estimating-kitchen');
});

test('a two-story exterior', async ({ page, openApp, captureScreen, capturePdf }) => {
  await openApp({ data: 'sample' });
  await openNewQuote(page);
  await pickPreset(page, 'Exterior house');
  await captureScreen('estimating-exterior');

  await pressButton(page, 'Add inches');
  await page.getByRole('textbox', { name: 'Gable rise, inches' }).focus();
  await captureScreen('estimating-exterior-inches');

  await addLines(page);
  await sharePdf(page);
  await capturePdf('estimating-exterior-house');
});

test('the shopping list', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'sample' });
  await page.getByText('Q-0042').click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Shopping list');
  await captureScreen('estimating-shopping-list');
});

test('an empty shopping list', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'empty' });
  await launchWithRecords(page, { customers: [buildCustomer()], documents: [buildQuote()] });
  await page.getByText('Q-0001').click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Shopping list');
  await captureScreen('estimating-shopping-list-empty');
});
