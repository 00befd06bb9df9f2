import { launchWithRecords } from '../e2e/support/launchWithRecords';
import { pressButton } from '../e2e/support/pressButton';
import { buildBusiness, buildCustomer } from '../support/builders';
import { FIVE_QUOTES } from '../support/freeLimit';
import { test } from './support/fixtures';

test('free plan', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await launchWithRecords(page, {
    business: [buildBusiness()],
    customers: [buildCustomer()],
    documents: FIVE_QUOTES.slice(0, 3),
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('settings-free');
  await pressButton(page, /Subscription/);
  await pressButton(page, 'Restore purchases');
  await captureScreen('subscription-nothing-to-restore');
  await page.evaluate(() => window.brushbook.network.setOnline(false));
  await pressButton(page, 'Upgrade');
  await captureScreen('paywall-offline');
  await page.evaluate(() => {
    window.brushbook.network.setOnline(true);
    window.brushbook.billing.faults.pause();
  });
  await pressButton(page, 'Retry');
  await captureScreen('paywall-loading');
});

test('Pro plan', async ({ page, openApp, captureScreen }) => {
  await openApp({ data: 'sample' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /Subscription/);
  await captureScreen('subscription-pro');
});

test('paywall', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await launchWithRecords(page, { documents: FIVE_QUOTES });
  await pressButton(page, 'New document');
  await pressButton(page, 'Quote');
  await captureScreen('paywall');
  for (const purchaseOutcome of ['cancelled', 'pending'] as const) {
    await page.evaluate(outcome => {
      window.brushbook.billing.purchaseOutcome = outcome;
    }, purchaseOutcome);
    await pressButton(page, 'Subscribe');
    await captureScreen(`paywall-${purchaseOutcome}`);
  }
  await page.evaluate(() => Object.assign(window.brushbook.billing.faults, { isFailing: true }));
  await pressButton(page, 'Subscribe');
  await captureScreen('paywall-store-error');
  const resumeBilling = await page.evaluateHandle(() => {
    window.brushbook.billing.purchaseOutcome = 'purchased';
    window.brushbook.billing.faults.isFailing = false;
    return window.brushbook.billing.faults.pause();
  });
  await pressButton(page, 'Retry');
  await captureScreen('paywall-purchasing');
  await resumeBilling.evaluate(resume => resume());
  await page.getByText("You're on Pro").waitFor();
  await captureScreen('paywall-success');
});
