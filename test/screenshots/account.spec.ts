import type { Page } from '@playwright/test';
import {
  completeSignIn,
  createBackup,
  createEmail,
  openAccount,
  signIn,
  submitEmail,
} from '../e2e/support/account';
import { launchWithRecords } from '../e2e/support/launchWithRecords';
import { pressButton } from '../e2e/support/pressButton';
import {
  buildBusiness,
  buildCustomer,
  buildInvoice,
  buildLineItem,
  buildPayment,
  buildQuote,
} from '../support/builders';
import { test } from './support/fixtures';

const BACKUP_URL = '**/api/backup';

function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate(value => window.brushbook.network.setOnline(value), isOnline);
}

test('sign-in', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'sample' });
  await openAccount(page);
  await waitForText(page, 'Keep your work safe');
  await captureScreen('account-signed-out');

  await pressButton(page, 'Sign in with e-mail');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('painter@example.com');
  await setOnline(page, false);
  await pressButton(page, 'Send code');
  await waitForText(page, /You're offline/);
  await captureScreen('sign-in-email-offline');

  await setOnline(page, true);
  await page.evaluate(() => window.brushbook.clock.setNow(new Date()));
  await submitEmail(page, `bartholomew.featherstonehaugh.${createEmail()}`);
  await captureScreen('sign-in-code');

  await page.evaluate(() => window.brushbook.clock.advanceTime(60_000));
  await page.getByRole('textbox', { name: 'Code' }).fill('0000 0000');
  await waitForText(page, /That code is wrong/);
  await captureScreen('sign-in-code-wrong');
});

test('backup', async ({ page, openApp, captureScreen, inboxUrl }) => {
  await openApp({ data: 'sample' });
  await signIn(page, inboxUrl, createEmail());
  await captureScreen('account-first-backup');

  await createBackup(page);
  await captureScreen('account-backed-up');

  await setOnline(page, false);
  await pressButton(page, 'Back up now');
  await waitForText(page, /You're offline/);
  await captureScreen('account-offline');
  await setOnline(page, true);

  await pressButton(page, 'Delete account');
  await captureScreen('account-delete');
  await pressButton(page, 'Cancel');

  await page.route(BACKUP_URL, route => route.fulfill({ status: 401 }));
  await pressButton(page, 'Back up now');
  await waitForText(page, 'Stay signed out');
  await captureScreen('account-expired');
});

test('backup in progress', async ({ page, openApp, captureScreen, inboxUrl }) => {
  await openApp({ data: 'sample' });
  await signIn(page, inboxUrl, createEmail());
  // Unlike a slow request, a pending file read does not time out during the capture.
  await page.evaluate(() => {
    window.brushbook.files.appendToForm = () => new Promise(() => undefined);
  });

  await pressButton(page, 'Back up now');
  await waitForText(page, /Sending/);
  await captureScreen('account-progress');
});

test('restore in progress', async ({ page, openApp, captureScreen, inboxUrl }) => {
  await openApp({ data: 'sample' });
  await signIn(page, inboxUrl, createEmail());
  await createBackup(page);
  await page.evaluate(() => {
    window.brushbook.files.writeFile = () => new Promise(() => undefined);
  });

  await pressButton(page, /Restore from backup/);
  await pressButton(page, 'Restore');
  await waitForText(page, /Bringing your work back/);
  await captureScreen('account-restore-progress');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Documents' }).click();
  await captureScreen('documents-restoring');
});

test('combining two phones', async ({ page, openApp, captureScreen, inboxUrl }) => {
  const email = createEmail();
  const sharedRecords = { customers: [buildCustomer()] };
  const quote = buildQuote({ status: 'accepted' });
  const invoice = buildInvoice({ status: 'sent', sourceQuoteId: quote.id });
  const staleDraft = buildInvoice({
    id: 'stale',
    number: 'INV-0002',
    currency: 'CAD',
    updatedAt: '2027-01-06T12:00:00.000Z',
  });
  const sentVersion = buildInvoice({
    id: 'stale',
    number: 'INV-0002',
    status: 'sent',
    lineItems: [buildLineItem({ quantity: 80 })],
  });
  await openApp();
  await launchWithRecords(page, {
    ...sharedRecords,
    business: [buildBusiness()],
    documents: [quote, invoice, sentVersion],
    payments: [buildPayment(), buildPayment({ id: 'payment-2', documentId: 'stale' })],
  });
  await signIn(page, inboxUrl, email);
  await createBackup(page);
  await launchWithRecords(page, {
    ...sharedRecords,
    business: [
      buildBusiness({ name: 'Featherstonehaugh & Daughters Fine Painting and Decorating' }),
    ],
    documents: [quote, { ...invoice, id: 'invoice-2' }, buildQuote({ id: 'draft' }), staleDraft],
    payments: [buildPayment({ id: 'payment-3', documentId: 'invoice-2' })],
  });
  await signIn(page, inboxUrl, email);

  await pressButton(page, 'Back up now');
  await waitForText(page, 'Combine with your backup?');
  await captureScreen('account-conflict-question');
  await pressButton(page, 'Not now');
  await captureScreen('account-conflict');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Documents' }).click();
  await captureScreen('documents-backup-notice');

  await pressButton(page, 'Open backup');
  await pressButton(page, /Restore from backup/);
  await captureScreen('account-restore-question');
  await pressButton(page, 'Restore');
  await waitForText(page, 'Which business details and rates?');
  await captureScreen('account-settings-question');
  await pressButton(page, "Use the backup's");
  await waitForText(page, 'Restored from your backup');
  await captureScreen('account-restore-summary');
  await page
    .getByText('Quotes invoiced twice')
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen('account-restore-summary-end');
});

test('restore from onboarding', async ({ page, openApp, captureScreen, inboxUrl }) => {
  await openApp();
  await page.route(BACKUP_URL, route => route.fulfill({ status: 503 }), { times: 1 });
  await pressButton(page, 'Restore from a backup');
  await completeSignIn(page, inboxUrl, createEmail());
  await waitForText(page, "Couldn't restore");
  await captureScreen('onboarding-restore-failed');

  await pressButton(page, 'Try again');
  await waitForText(page, 'No backup found');
  await captureScreen('onboarding-restore-no-backup');
});
