import type { Page } from '@playwright/test';
import { completeSignIn, createBackup, createEmail, signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/pressButton';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function openBusinessSetup(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /Business setup/);
}

function readLogoSource(page: Page) {
  return page.getByLabel('Your logo').locator('img').getAttribute('src');
}

test('Check 11: a second phone that went through onboarding restores everything', async ({
  page,
  openApp,
  openOtherPhone,
  inboxUrl,
}) => {
  test.slow();
  const email = createEmail();
  let logoSource: string | null;

  await test.step('the first phone adds a logo, edits a preset and deletes a clause', async () => {
    await openApp({ data: 'sample' });
    await openBusinessSetup(page);
    await pressButton(page, 'Add logo');
    logoSource = await readLogoSource(page);
    await pressButton(page, /^Save/);

    await openTab(page, 'Presets');
    await pressButton(page, /^Ceilings/);
    await page.getByRole('textbox', { name: 'Name' }).fill('High ceilings');
    await pressButton(page, /^Save preset/);

    await openTab(page, 'Terms');
    await pressButton(page, 'Furniture');
    await pressButton(page, 'Delete clause');
    await pressButton(page, 'Delete');
  });

  await test.step('the first phone backs up', async () => {
    await signIn(page, inboxUrl, email);
    await createBackup(page);
  });

  const second = await openOtherPhone();

  await test.step('the second phone sets up another business, then restores', async () => {
    await second.getByRole('textbox', { name: 'Business name' }).fill('Typed In A Hurry');
    await pressButton(second, 'Save and start');
    await signIn(second, inboxUrl, email);
    await pressButton(second, /Restore from backup/);
    await pressButton(second, 'Restore');
    await pressButton(second, "Use the backup's");
    await expect(second.getByText('Restored from your backup')).toBeVisible();
    await pressButton(second, 'Back');
  });

  await test.step('it has the business, logo, preset and terms of the first', async () => {
    await openBusinessSetup(second);
    await expect(second.getByRole('textbox', { name: 'Business name' })).toHaveValue(
      'True Line Painting',
    );
    expect(await readLogoSource(second)).toBe(logoSource);
    await pressButton(second, 'Back');

    await openTab(second, 'Presets');
    await expect(second.getByText('High ceilings')).toBeVisible();

    await openTab(second, 'Terms');
    await expect(second.getByRole('button', { name: 'Access', exact: true })).toBeVisible();
    await expect(second.getByRole('button', { name: 'Furniture', exact: true })).toHaveCount(0);
  });

  await test.step("its next number follows the first phone's last", async () => {
    await second.evaluate(() => window.brushbook.billing.setSubscription('active'));
    await second.reload();
    await expect(second.getByText(/Q-0042/)).toBeVisible();
    await pressButton(second, 'New document');
    await pressButton(second, /^Quote/);
    await pressButton(second, 'Save draft');
    await expect(second.getByRole('heading', { name: /Q-0043/ })).toBeVisible();
  });
});

test("onboarding's Restore from a backup leads to the restored documents", async ({
  page,
  openApp,
  openOtherPhone,
  inboxUrl,
}) => {
  const email = createEmail();
  await openApp({ data: 'sample' });
  await signIn(page, inboxUrl, email);
  await createBackup(page);
  const second = await openOtherPhone();

  await pressButton(second, 'Restore from a backup');
  await completeSignIn(second, inboxUrl, email);

  await expect(second.getByText(/Q-0042/)).toBeVisible();
});
