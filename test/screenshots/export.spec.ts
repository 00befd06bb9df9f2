import type { Page } from '@playwright/test';
import { launchWithRecords } from '../e2e/support/launchWithRecords';
import { buildCustomer, buildInvoice, buildLineItem, buildPayment } from '../support/builders';
import { test } from './support/fixtures';

const SENT_IN_MARCH = { status: 'sent', issueDate: '2027-03-02', dueDate: '2027-03-16' } as const;

async function openExport(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Export/ }).click();
  await page.getByRole('heading', { name: 'March 2027' }).waitFor();
}

test('export: one currency, two currencies, and empty', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp();
  await launchWithRecords(page, {
    customers: [buildCustomer()],
    documents: [
      buildInvoice({
        ...SENT_IN_MARCH,
        taxRate: 8,
        lineItems: [buildLineItem({ unitPrice: 300 })],
      }),
      buildInvoice({
        ...SENT_IN_MARCH,
        id: 'invoice-2',
        number: 'INV-0002',
        issueDate: '2027-02-10',
        currency: 'CAD',
        taxRate: 13,
        lineItems: [buildLineItem({ unitPrice: 412_345.5 })],
      }),
    ],
    payments: [
      buildPayment({ amount: 1080, date: '2027-03-03' }),
      buildPayment({ id: 'large', documentId: 'invoice-2', amount: 2_500_000, date: '2027-02-11' }),
    ],
  });
  await openExport(page);
  await captureScreen('export');

  await page.getByRole('radio', { name: 'Quarter' }).click();
  await captureScreen('export-currencies');

  await page.getByRole('button', { name: 'Previous quarter' }).click();
  await captureScreen('export-empty');
});

test('export: a payment whose document is missing', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await launchWithRecords(page, {
    documents: [buildInvoice(SENT_IN_MARCH)],
    payments: [buildPayment({ documentId: 'missing', date: '2027-03-03' })],
  });
  await openExport(page);
  await captureScreen('export-missing-document');
});
