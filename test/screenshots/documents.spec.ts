import { launchWithRecords } from '../e2e/support/launchWithRecords';
import { pressButton } from '../e2e/support/pressButton';
import {
  buildCustomer,
  buildInvoice,
  buildLineItem,
  buildPayment,
  buildQuote,
} from '../support/builders';
import { test } from './support/fixtures';

const LONG_NAME = 'Featherstonehaugh-Cholmondeley Property Management Group LLC';

test('document list', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'sample', now: '2027-01-10T09:41' });
  await captureScreen('documents-list');
  await pressButton(page, 'New document');
  await captureScreen('documents-type-choice');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await captureScreen('documents-filtered');
  await page.getByLabel('Search documents').fill('nobody');
  await captureScreen('documents-no-results');
  await launchWithRecords(page, {});
  await captureScreen('documents-empty');
});

test('document detail in each status', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'sample', now: '2027-01-10T09:41' });
  const numbers = {
    draft: 'Q-0042',
    sent: 'Q-0041',
    accepted: 'Q-0040',
    overdue: 'INV-0026',
    paid: 'INV-0025',
    declined: 'Q-0039',
    converted: 'Q-0038',
  };
  for (const [status, number] of Object.entries(numbers)) {
    await page.getByLabel('Search documents').fill(number);
    await pressButton(page, new RegExp(number));
    await captureScreen(`detail-${status}`);
    await pressButton(page, 'Back');
  }
});

test('payments', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'sample', now: '2027-01-10T09:41' });
  await pressButton(page, /Q-0040/);
  await pressButton(page, 'Convert to invoice');
  await captureScreen('detail-deposit-question');
  await pressButton(page, 'Yes, received');
  await page.getByLabel('Amount').fill('99999');
  await pressButton(page, 'Save and convert');
  await captureScreen('payment-sheet-error');
  await page.getByLabel('Amount').fill('400');
  await pressButton(page, 'Save and convert');
  await pressButton(page, 'Mark sent');
  await page.getByText('This invoice was made from it').scrollIntoViewIfNeeded();
  await captureScreen('detail-work-and-payments');
  await pressButton(page, 'Mark paid');
  await captureScreen('payment-sheet-mark-paid');
});

test('long text, deletion and recently deleted', async ({ page, openApp, captureScreen }) => {
  await openApp();
  const lineItems = [
    buildLineItem({ description: LONG_NAME, quantity: 1, unitPrice: 9_876_543.21 }),
  ];
  await launchWithRecords(page, {
    customers: [
      buildCustomer({
        name: LONG_NAME,
        phone: '555-0142',
        email: 'accounts.payable@featherstonehaugh.example.com',
      }),
    ],
    documents: [
      buildInvoice({ status: 'sent', lineItems }),
      buildInvoice({ id: 'euro', number: 'INV-0002', status: 'sent', currency: 'EUR' }),
      buildQuote({ status: 'sent', lineItems }),
    ],
    payments: [buildPayment({ amount: 1_234_567.89 })],
  });
  await captureScreen('documents-long-text');
  await pressButton(page, /INV-0001/);
  await captureScreen('detail-long-text');
  await page.getByRole('link', { name: LONG_NAME }).click();
  await captureScreen('customer-long-text');
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await captureScreen('detail-menu');
  await pressButton(page, 'Delete');
  await captureScreen('detail-delete-question');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /Recently deleted/);
  await captureScreen('recently-deleted');
  await pressButton(page, 'Bring back INV-0001');
  await captureScreen('recently-deleted-empty');
});

test('loading and storage failures', async ({ page, openApp, captureScreen, consoleMonitor }) => {
  await openApp({ data: 'sample' });
  await page.getByText('1 quote waiting').waitFor();
  const resumeReads = await page.evaluateHandle(() => window.brushbook.storage.readFaults.pause());
  await pressButton(page, /Q-0042/);
  await captureScreen('detail-loading');
  await resumeReads.evaluate(resume => resume());
  await pressButton(page, 'Back');

  await page.evaluate(() =>
    Object.assign(window.brushbook.storage.readFaults, { isFailing: true }),
  );
  await pressButton(page, /Q-0041/);
  await captureScreen('detail-error');

  await openApp();
  await launchWithRecords(page, { documents: [buildQuote()] });
  await page.evaluate(() => window.brushbook.storage.setMany({ 'documents/quote-1': 'damaged' }));
  await pressButton(page, /Q-0001/);
  await captureScreen('detail-damaged');

  consoleMonitor.allowMessage(/expected formatVersion/);
  await page.evaluate(async () => {
    await window.brushbook.storage.setMany({
      'state/formatVersion': '{"formatVersion":99,"value":99}',
    });
    await window.brushbook.launchApp();
  });
  await captureScreen('launch-failure');
});
