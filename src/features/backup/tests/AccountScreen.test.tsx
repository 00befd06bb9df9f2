import { screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { FakeBackend } from '../../../../dev/fakeBackend/FakeBackend';
import { createFakeServices } from '../../../../dev/standIns/createFakeServices';
import { buildBusiness, buildInvoice, buildQuote } from '../../../../test/support/builders';
import { pressLabel, pressText } from '../../../../test/support/screenDriver';
import { renderApp } from '../../../../test/support/renderApp';
import { createBackup } from '../application/createBackup';
import { completeSignIn, openAccount, renderSignedInApp } from './accountDriver';
import { createPhone, EMAIL, listIds, readBackup } from './phones';

async function createBackendWithBackup() {
  const phone = await createPhone({ business: [buildBusiness()], documents: [buildQuote()] });
  await createBackup(phone);
  return phone.backend;
}

test('a conflict offers to combine, asks whose business to keep, and backs up both', async () => {
  const backend = await createBackendWithBackup();
  await renderSignedInApp(backend, {
    business: [buildBusiness({ name: 'Second Coat' })],
    documents: [buildInvoice()],
  });
  await openAccount();

  await pressLabel('Back up now');
  await pressLabel('Combine');
  await pressLabel("Keep this phone's");

  await screen.findByText('Everything is backed up');
  const backup = await readBackup(backend);
  expect(listIds(backup.documents)).toEqual(['invoice-1', 'quote-1']);
  expect(backup.business[0]!.name).toBe('Second Coat');
});

test('a postponed conflict shows a notice on the Documents tab after a relaunch', async () => {
  const app = await renderSignedInApp(await createBackendWithBackup());
  await openAccount();
  await pressLabel('Back up now');
  await pressLabel('Not now');

  await app.relaunch();

  expect(await screen.findByText('Backups are paused')).toBeOnTheScreen();
});

test('Restore asks first and shows a summary afterwards', async () => {
  await renderSignedInApp(await createBackendWithBackup());
  await openAccount();

  await pressText('Restore from backup');
  await screen.findByText('Replace data on this device?');
  await pressLabel('Restore');

  expect(await screen.findByText('Added 1 document. Updated 1 item.')).toBeOnTheScreen();
});

test('a 401 asks for sign-in, with the address filled in', async () => {
  const backend = new FakeBackend();
  await renderSignedInApp(backend);
  await openAccount();
  backend.revokeAllTokens();

  await pressLabel('Back up now');
  await screen.findByText('Sign in again');
  await pressLabel('Sign in with e-mail');

  expect(await screen.findByDisplayValue(EMAIL)).toBeOnTheScreen();
});

test('Delete account asks first, then deletes the backup', async () => {
  const backend = await createBackendWithBackup();
  await renderSignedInApp(backend);
  await openAccount();

  await pressText('Delete account');
  await pressLabel('Delete account and backup');

  await screen.findByText('Keep your work safe');
  expect(backend.findBackup(EMAIL)).toBeUndefined();
});

test('returning to the app backs up what a restore left unsent', async () => {
  const backend = await createBackendWithBackup();
  const { services } = await renderSignedInApp(backend, { documents: [buildInvoice()] });
  await openAccount();
  await pressText('Restore from backup');
  await pressLabel('Restore');
  await screen.findByText('Restored from your backup');

  services.lifecycle.setForeground(false);
  services.lifecycle.setForeground(true);

  await waitFor(async () => expect((await readBackup(backend)).documents).toHaveLength(2));
});

test('an unreadable record is reported on the Documents tab until dismissed', async () => {
  const app = await renderSignedInApp(new FakeBackend(), { documents: [buildQuote()] });
  await app.services.storage.setMany({ 'customers/customer-1': '{' });
  await app.relaunch();
  await screen.findByText("1 item couldn't be read");

  await pressLabel('Dismiss');

  await waitForElementToBeRemoved(() => screen.queryByText("1 item couldn't be read"));
});

test('onboarding without a backup says so and leads back to the setup', async () => {
  await renderApp({
    services: createFakeServices({ fetch: new FakeBackend().fetch }),
    isOnboarded: false,
  });
  await pressLabel('Restore from a backup');
  await completeSignIn();
  await screen.findByText('No backup found');

  await pressLabel('Set up a new business');

  expect(await screen.findByText('Welcome to Brushbook')).toBeOnTheScreen();
});

test('onboarding restores on Try again once the old phone has backed up', async () => {
  const oldPhone = await createPhone({ business: [buildBusiness()], documents: [buildQuote()] });
  await renderApp({
    services: createFakeServices({ fetch: oldPhone.backend.fetch }),
    isOnboarded: false,
  });
  await pressLabel('Restore from a backup');
  await completeSignIn();
  await screen.findByText('No backup found');
  await createBackup(oldPhone);

  await pressLabel('Try again');

  expect(await screen.findByText(/Q-0001/)).toBeOnTheScreen();
});
