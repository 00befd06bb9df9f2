import {
  BUILT_IN_PRESETS,
  getBuiltInPreset,
} from '../../src/features/presets/domain/builtInPresets';
import { copyPreset } from '../../src/features/presets/domain/createPreset';
import { launchWithRecords } from '../e2e/support/launchWithRecords';
import { pressButton } from '../e2e/support/pressButton';
import { test } from './support/fixtures';
import { pauseStorageReads } from './support/pauseStorageReads';

const LONG_NAME = 'Rental turnover with smoke damage and two coats of oil primer';

test('presets and their editor', async ({ page, openApp, captureScreen }) => {
  const preset = copyPreset(getBuiltInPreset('preset-interiorRoom'), LONG_NAME);
  const items = preset.items.map(item => ({ ...item, fixedPrice: item.fixedPrice && 1_250_000 }));
  await openApp({ data: 'empty' });
  await launchWithRecords(page, { presets: [{ ...preset, items }] });
  await page.getByRole('tab', { name: 'Presets' }).click();
  await captureScreen('presets-list');

  await page.getByLabel('Actions for Interior room').click();
  await captureScreen('presets-menu');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await captureScreen('presets-editor');

  await page.getByRole('button', { name: /^Paint walls/ }).click();
  await captureScreen('presets-line');
});

test('no presets, and a new one', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'empty' });
  await launchWithRecords(page, {
    presets: BUILT_IN_PRESETS.map(preset => ({ ...preset, deleted: true })),
  });
  await page.getByRole('tab', { name: 'Presets' }).click();
  await captureScreen('presets-empty');

  await page.getByRole('button', { name: 'Make a preset' }).click();
  await page.getByRole('button', { name: 'Save preset' }).click();
  await captureScreen('presets-editor-errors');

  await page.getByRole('button', { name: 'Add line' }).click();
  await page.getByRole('radio', { name: 'Materials' }).click();
  await page.getByRole('button', { name: 'Save line' }).click();
  await captureScreen('presets-line-errors');
});

test("a preset's sheets and questions", async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'empty' });
  await launchWithRecords(page, {
    presets: [{ ...getBuiltInPreset('preset-fence'), deleted: true }],
  });
  await page.getByRole('tab', { name: 'Presets' }).click();
  await pressButton(page, 'Restore defaults');
  await captureScreen('presets-restore-question');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Actions for Cabinets');
  await pressButton(page, 'Delete');
  await captureScreen('presets-delete-question');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Actions for Cabinets');
  await pressButton(page, 'Duplicate');
  await pressButton(page, /^Typical size/);
  await captureScreen('presets-typical-size');
});

test('presets that are loading or unreadable', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'empty' });
  await launchWithRecords(page, {
    presets: [copyPreset(getBuiltInPreset('preset-deck'), 'Porch')],
  });
  await page.getByText('No documents yet').waitFor();
  const failReads = await pauseStorageReads(page);
  await page.getByRole('tab', { name: 'Presets' }).click();
  await captureScreen('presets-loading');

  await failReads();
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('presets-error');
});
