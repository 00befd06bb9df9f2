import type { Page } from '@playwright/test';
import type { FakeStorage } from '../../dev/standIns/FakeStorage';
import { launchWithRecords } from '../e2e/support/launchWithRecords';
import { pressButton } from '../e2e/support/pressButton';
import { openDocument } from '../e2e/support/printDocument';
import {
  buildCustomer,
  buildInvoice,
  buildLineItem,
  buildPayment,
  buildQuote,
} from '../support/builders';
import { test } from './support/fixtures';
import { pauseStorageReads } from './support/pauseStorageReads';

const LONG_NAME = 'Featherstonehaugh-Cholmondeley Property Management Group LLC';

/** Relaunches on a storage where reading customers, and so the document index, hangs or fails. */
function launchWithIndexFault(page: Page, fault: 'loading' | 'error'): Promise<void> {
  return page.evaluate(async isFailing => {
    // Each launch creates another storage, so the fault is added to the class.
    const prototype: FakeStorage = Object.getPrototypeOf(window.brushbook.storage);
    const { getMany } = prototype;
    prototype.getMany = function (keys) {
      if (!keys.some(key => key.startsWith('customers/'))) {
        return getMany.call(this, keys);
      }
      return isFailing
        ? Promise.reject(new Error('getMany: injected failure'))
        : new Promise(() => undefined);
    };
    await window.brushbook.launchApp({ now: '2027-03-10T12:00' });
  }, fault === 'error');
}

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
  const failReads = await pauseStorageReads(page);
  await pressButton(page, /Q-0042/);
  await captureScreen('detail-loading');

  await failReads();
  await page.getByText('Something went wrong').waitFor();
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

test('detail notices and an empty draft', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openDocument(page, buildQuote({ customerId: null, serviceAddress: '', lineItems: [] }));
  await captureScreen('detail-empty-draft');
  await pressButton(page, 'Mark sent');
  await captureScreen('detail-not-ready-question');

  await openDocument(page, buildQuote({ status: 'sent' }));
  await captureScreen('detail-expired');

  await openDocument(page, buildInvoice({ status: 'sent' }), {
    payments: [buildPayment({ amount: 500 }), buildPayment({ id: 'repeated', amount: 500 })],
  });
  await captureScreen('detail-overpaid');

  await launchWithRecords(page, {
    customers: [buildCustomer()],
    documents: [buildQuote({ deleted: true })],
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /Recently deleted/);
  await pressButton(page, /Dana Whitfield/);
  await captureScreen('detail-deleted');
});

test('a customer without documents, and archived', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await launchWithRecords(page, { customers: [buildCustomer()] });
  await pressButton(page, 'Customers');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await captureScreen('customers-none-archived');
  await page.getByRole('radio', { name: 'Active' }).click();
  await pressButton(page, /Dana Whitfield/);
  await captureScreen('customer-no-documents');
  await pressButton(page, 'More actions');
  await captureScreen('customer-menu');
  await pressButton(page, 'Archive');
  await captureScreen('customer-archived');
  await pressButton(page, 'Back');
  await captureScreen('customers-none-active');
});

for (const fault of ['loading', 'error'] as const) {
  test(`screens that read the document index: ${fault}`, async ({
    page,
    openApp,
    captureScreen,
  }) => {
    await openApp();
    await launchWithRecords(page, { customers: [buildCustomer()] });
    await launchWithIndexFault(page, fault);
    await page.getByRole('heading', { name: 'Documents' }).waitFor();
    await captureScreen(`documents-${fault}`);
    await pressButton(page, 'Customers');
    await captureScreen(`customers-${fault}`);
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Settings' }).click();
    await pressButton(page, /Recently deleted/);
    await captureScreen(`recently-deleted-${fault}`);
    await pressButton(page, 'Back');
    await pressButton(page, /Export/);
    await captureScreen(`export-${fault}`);
  });
}
