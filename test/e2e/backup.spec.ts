import type { Page } from '@playwright/test';
import { clickButton, completeSignIn, createBackup, createEmail, signIn } from './support/account';
import { expect, test } from './support/fixtures';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function openBusinessSetup(page: Page) {
  await openTab(page, 'Settings');
  await clickButton(page, /Business setup/);
}

function readLogoSource(page: Page) {
  return page.getByLabel('Your logo').locator('img').getAttribute('src');
}

test('Check 11: a second phone that went through onboarding restores everything', async ({
  page,
  openApp,
  openSecondPhone,
  inboxUrl,
}) => {
  test.slow();
  const email = createEmail();
  let logoSource: string | null;

  await test.step('the first phone adds a logo, edits a preset and deletes a clause', async () => {
    await openApp({ data: 'sample' });
    await openBusinessSetup(page);
    await clickButton(page, 'Add logo');
    logoSource = await readLogoSource(page);
    await clickButton(page, /^Save/);

    await openTab(page, 'Presets');
    await clickButton(page, /^Ceilings/);
    await page.getByRole('textbox', { name: 'Name' }).fill('High ceilings');
    await clickButton(page, /^Save preset/);

    await openTab(page, 'Terms');
    await clickButton(page, 'Furniture');
    await clickButton(page, 'Delete clause');
    await clickButton(page, 'Delete');
  });

  await test.step('the first phone backs up', async () => {
    await signIn(page, inboxUrl, email);
    await createBackup(page);
  });

  const second = await openSecondPhone();

  await test.step('the second phone sets up another business, then restores', async () => {
    await second.getByRole('textbox', { name: 'Business name' }).fill('Typed In A Hurry');
    await clickButton(second, 'Save and start');
    await signIn(second, inboxUrl, email);
    await clickButton(second, /Restore from backup/);
    await clickButton(second, 'Restore');
    await clickButton(second, "Use the backup's");
    await expect(second.getByText('Restored from your backup')).toBeVisible();
    await clickButton(second, 'Back');
  });

  await test.step('it has the business, logo, preset and terms of the first', async () => {
    await openBusinessSetup(second);
    await expect(second.getByRole('textbox', { name: 'Business name' })).toHaveValue(
      'True Line Painting',
    );
    expect(await readLogoSource(second)).toBe(logoSource);
    await clickButton(second, 'Back');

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
    await clickButton(second, 'New document');
    await clickButton(second, /^Quote/);
    await clickButton(second, 'Save draft');
    await expect(second.getByRole('heading', { name: /Q-0043/ })).toBeVisible();
  });
});

test("onboarding's Restore from a backup leads to the restored documents", async ({
  page,
  openApp,
  openSecondPhone,
  inboxUrl,
}) => {
  const email = createEmail();
  await openApp({ data: 'sample' });
  await signIn(page, inboxUrl, email);
  await createBackup(page);
  const second = await openSecondPhone();

  await clickButton(second, 'Restore from a backup');
  await completeSignIn(second, inboxUrl, email);

  await expect(second.getByText(/Q-0042/)).toBeVisible();
});
