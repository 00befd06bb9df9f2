import type { Locator } from '@playwright/test';
import { readPdfText } from './support/exportedPdf';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/pressButton';

test('a new painter quotes a room offline, converts the quote and is paid', async ({
  page,
  openApp,
}) => {
  const fillField = (name: string, text: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
  await openApp({ now: '2027-03-10T09:00' });
  await page.evaluate(() => window.brushbook.network.setOnline(false));

  await test.step('set up the business', async () => {
    await fillField('Business name', 'True Line Painting');
    await fillField('Address', '204 Mill Street');
    await fillField('Default tax rate', '8');
    await pressButton(page, 'Save and start');
  });

  await test.step('write a quote from a preset', async () => {
    await pressButton(page, 'New Quote');
    await pressButton(page, /Choose customer/);
    await pressButton(page, 'New customer');
    await fillField('Name', 'Dana Whitfield');
    await fillField('Billing address', '90 Quarry Road');
    await pressButton(page, 'Add customer');
    await pressButton(page, /^Service address/);
    await fillField('Service address', '18 Alder Court');
    await pressButton(page, 'Done');
    await pressButton(page, 'Add from preset');
    await pressButton(page, /^Interior room/);
    await pressButton(page, /^Add \d+ lines/);
  });

  await test.step('share its PDF', async () => {
    await pressButton(page, 'Preview');
    await pressButton(page, 'Share');
    const text = await readPdfText(page);
    for (const expected of [
      'True Line Painting',
      '204 Mill Street',
      'Q-0001',
      'Dana Whitfield',
      '90 Quarry Road',
      '18 Alder Court',
      'Paint walls, 2 coats',
      'Wall paint 2.25 gal $50.00 $112.50',
      'Subtotal $866.25',
      'Sales tax 8% $69.30',
      'Total $935.55',
      'Scope. The price covers only the surfaces listed here.',
      'Workmanship warranty. For two years from completion',
    ]) {
      expect(text).toContain(expected);
    }
    await pressButton(page, 'Mark as sent');
  });

  await test.step('record the yes, convert and mark paid', async () => {
    await pressButton(page, 'Accepted');
    await pressButton(page, 'Convert to invoice');
    await expect(page.getByRole('heading', { name: 'Invoice INV-0001' })).toBeVisible();
    await pressButton(page, 'Mark sent');
    await pressButton(page, 'Mark paid');
    await pressButton(page, 'Paid in full');
  });

  await test.step('the paid invoice is the receipt', async () => {
    await pressButton(page, 'Send receipt');
    await pressButton(page, 'Share');
    await expect.poll(() => readPdfText(page)).toContain('INV-0001');
    expect(await readPdfText(page)).toContain('Balance due $0.00');
  });

  await test.step('both documents survive a relaunch', async () => {
    await page.reload();
    await expect(page.getByTestId('document-row').filter({ hasText: 'INV-0001' })).toContainText(
      'Paid',
    );
    await expect(page.getByTestId('document-row').filter({ hasText: 'Q-0001' })).toContainText(
      'Converted',
    );
  });
});

test('a measured room reaches the share sheet in at most 12 taps', async ({ page, openApp }) => {
  await openApp({ data: 'sample' });
  let tapCount = 0;
  async function tapTarget(target: Locator) {
    tapCount += 1;
    await target.click();
  }
  const tapButton = (name: string | RegExp) =>
    tapTarget(page.getByRole('button', { name, exact: true }));

  await tapButton('New document');
  await tapButton('Quote');
  await tapButton(/Choose customer/);
  await tapButton(/^Tom Lindqvist/);
  await tapButton('Add from preset');
  await tapButton(/^Interior room/);
  for (const [name, feet] of Object.entries({ Length: '16', Width: '11', Height: '9' })) {
    await tapTarget(page.getByRole('textbox', { name, exact: true }));
    await page.keyboard.type(feet, { delay: 50 });
  }
  await tapButton(/^Add \d+ lines/);
  await tapButton('Preview');
  await tapButton('Share');

  // 2 × (16 + 11) × 9 − 50 is 436 sq ft; two coats at 150 sq ft an hour round up to 6 hours.
  expect(await readPdfText(page)).toMatch(/Paint walls, 2 coats 6 ?h \$60.00 \$360.00/);
  expect(tapCount).toBeLessThanOrEqual(12);
});

test('a double tap on Mark sent does not also press Declined', async ({ page, openApp }) => {
  await openApp({ data: 'sample' });
  await pressButton(page, /Q-0042/);

  await page.getByRole('button', { name: 'Mark sent' }).dblclick({ delay: 60 });

  await pressButton(page, 'Accepted');
  await expect(page.getByRole('button', { name: 'Convert to invoice' })).toBeVisible();
});
