import { launchWithRecords } from '../e2e/support/launchWithRecords';
import { pressButton } from '../e2e/support/pressButton';
import { BUILT_IN_CLAUSES } from '../../src/features/terms/domain/builtInClauses';
import { DEFAULT_RATES } from '../../src/shared/domain/entities/rates';
import { test } from './support/fixtures';
import { pauseStorageReads } from './support/pauseStorageReads';

test('onboarding', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'empty' });
  await captureScreen('onboarding');
  await page.evaluate(() => Object.assign(window.brushbook.imagePicker, { outcome: 'denied' }));
  await pressButton(page, 'Add logo');
  await pressButton(page, 'Open Settings');
  await captureScreen('onboarding-photos-denied');
  await page.getByLabel('Default tax rate').fill('108');
  await pressButton(page, 'Save and start');
  await captureScreen('onboarding-error');
  await pressButton(page, 'Currency');
  await page.getByLabel('Search', { exact: true }).fill('dollar');
  await captureScreen('currency-picker');
});

test('settings', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'sample' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('settings-pro');
  await pressButton(page, /Rates/);
  await captureScreen('rates');
  await page.getByLabel('Labor', { exact: true }).fill('fifty');
  await pressButton(page, 'Save');
  await captureScreen('rates-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await pressButton(page, /Business setup/);
  await pressButton(page, 'Add logo');
  await captureScreen('business-setup');
  await page.getByText(/Looks like INV/).scrollIntoViewIfNeeded();
  await captureScreen('business-setup-numbering');
  await pressButton(page, 'Back');
  await captureScreen('discard-question');
});

test('terms', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'sample' });
  await page.getByRole('tab', { name: 'Terms' }).click();
  await captureScreen('terms');
  await pressButton(page, 'Existing surfaces');
  await captureScreen('clause-editor');
  await pressButton(page, 'Delete clause');
  await captureScreen('clause-delete-question');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'New clause');
  await pressButton(page, 'Save clause');
  await captureScreen('clause-editor-errors');
  await launchWithRecords(page, {
    clauses: BUILT_IN_CLAUSES.map(clause => ({ ...clause, deleted: true })),
  });
  await page.getByRole('tab', { name: 'Terms' }).click();
  await captureScreen('terms-empty');
});

test('terms that are loading or unreadable', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'empty' });
  await launchWithRecords(page, {
    clauses: BUILT_IN_CLAUSES.map(clause => ({ ...clause, body: 'Edited.' })),
  });
  await page.getByText('No documents yet').waitFor();
  const failReads = await pauseStorageReads(page);
  await page.getByRole('tab', { name: 'Terms' }).click();
  await captureScreen('terms-loading');

  await failReads();
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('terms-error');
});

test('settings that are loading or unreadable', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'empty' });
  await launchWithRecords(page, { rates: [{ ...DEFAULT_RATES, laborPerHour: 60 }] });
  await page.getByText('No documents yet').waitFor();
  const failReads = await pauseStorageReads(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('settings-loading');

  await failReads();
  await captureScreen('settings-error');
  await pressButton(page, /Rates/);
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('rates-error');
});

test('customers', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'sample' });
  await pressButton(page, 'Customers');
  await captureScreen('customers');
  await pressButton(page, /Priya Raman/);
  await captureScreen('customer');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('priya at example');
  await pressButton(page, 'Save customer');
  await captureScreen('customer-editor-error');
  await openApp({ data: 'sample' });
  await pressButton(page, 'Customers');
  await page.getByLabel('Search customers').fill('nobody');
  await captureScreen('customers-no-results');
  await launchWithRecords(page, {});
  await pressButton(page, 'Customers');
  await captureScreen('customers-empty');
});
