import { act, screen, waitFor } from '@testing-library/react-native';
import { buildQuote } from '../../../../test/support/builders';
import {
  listStoredDocuments,
  pressLabel,
  pressText,
  renderAppWithRecords,
  saveDraft,
  typeInto,
} from '../../../../test/support/screenDriver';
import { FIVE_QUOTES } from '../../../../test/support/freeLimit';

const deletedQuote = buildQuote({ id: 'deleted', number: 'Q-0099', deleted: true });

async function runDetailAction(label: string) {
  await pressText(/Q-0005/);
  await pressLabel(label);
}

async function undeleteQuote() {
  await pressText('Settings');
  await pressText('Recently deleted');
  await pressLabel('Bring back Q-0099');
}

async function openPaywall() {
  const app = await renderAppWithRecords({ documents: FIVE_QUOTES });
  await runDetailAction('Convert to invoice');
  await screen.findByText('$9.99 a month');
  return app;
}

test.each([
  ['duplicate', () => runDetailAction('Duplicate'), 'Copy saved as a draft'],
  ['convert', () => runDetailAction('Convert to invoice'), 'Invoice created'],
  ['undelete', undeleteQuote, 'Q-0099 is back in Documents'],
])(
  '%s opens the paywall at five documents and continues after a purchase',
  async (_, startAction, toast) => {
    const app = await renderAppWithRecords({ documents: [...FIVE_QUOTES, deletedQuote] });
    await startAction();
    await screen.findByText('$9.99 a month');

    await pressLabel('Subscribe');
    await pressLabel('Continue');

    await screen.findByText(toast);
    expect((await listStoredDocuments(app)).filter(document => !document.deleted)).toHaveLength(6);
  },
);

test('closing the paywall adds no document', async () => {
  const app = await openPaywall();

  await pressLabel('Close');

  await screen.findByRole('button', { name: 'Convert to invoice', disabled: false });
  expect(await listStoredDocuments(app)).toHaveLength(5);
});

test('a purchase while offline shows the offline message', async () => {
  const { services } = await openPaywall();
  act(() => services.network.setOnline(false));

  await pressLabel('Subscribe');

  expect(await screen.findByText("You're offline; try again when connected.")).toBeOnTheScreen();
});

test('Retry after a store error completes the purchase', async () => {
  const { services } = await openPaywall();
  services.billing.faults.isFailing = true;
  await pressLabel('Subscribe');
  await screen.findByText("The store didn't answer. Please try again.");
  services.billing.faults.isFailing = false;

  await pressText('Retry');

  expect(await screen.findByText("You're on Pro")).toBeOnTheScreen();
});

test('a pending purchase turns Pro on once the app returns to the foreground', async () => {
  const { services } = await openPaywall();
  services.billing.purchaseOutcome = 'pending';
  await pressLabel('Subscribe');
  await screen.findByText(/waiting for approval/);

  await services.billing.setSubscription('active');
  act(() => services.lifecycle.setForeground(false));
  act(() => services.lifecycle.setForeground(true));

  expect(await screen.findByText("You're on Pro")).toBeOnTheScreen();
});

test('at the limit an existing document can still be edited and saved', async () => {
  await renderAppWithRecords({
    documents: [...FIVE_QUOTES.slice(1), buildQuote({ issueDate: '2027-01-09' })],
  });
  await pressText(/Q-0001/);
  await pressLabel('Edit');
  await typeInto('Notes', 'Edited at the limit');

  await saveDraft();

  expect(screen.getByRole('heading', { name: 'Quote Q-0001' })).toBeOnTheScreen();
});

test('Restore purchases says when the store account has no subscription', async () => {
  await openPaywall();

  await pressLabel('Restore purchases');

  expect(await screen.findByText(/no Pro subscription to restore/)).toBeOnTheScreen();
});

test("Manage subscription opens the store's page", async () => {
  const { services } = await renderAppWithRecords();
  await pressText('Settings');
  await pressText('Subscription');

  await pressLabel('Manage subscription');

  await waitFor(() =>
    expect(services.links.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']),
  );
});
