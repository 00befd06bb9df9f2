import { buildCustomer } from '../../../../test/support/builders';
import { createBackup } from '../application/createBackup';
import { createBackupIfDue } from '../application/createBackupIfDue';
import { hasFailedForWeek } from '../domain/backupMeta';
import { createPhone, getMeta, restorePhone, signInPhone, type Phone } from './phones';

const HOUR_MS = 60 * 60 * 1000;

async function createBackedUpPhone() {
  const phone = await createPhone({ customers: [buildCustomer()] });
  await createBackup(phone);
  return phone;
}

function editCustomer({ store }: Phone) {
  return store.saveRecord('customers', buildCustomer({ name: 'Edited' }));
}

/** Resolves with the requests of one automatic check, made `delayMs` from now. */
async function runDelayedCheck(phone: Phone, delayMs: number) {
  phone.backend.requestLog.length = 0;
  phone.clock.advanceTime(delayMs);
  await createBackupIfDue(phone);
  return [...phone.backend.requestLog];
}

test('nothing is uploaded before the first manual backup or restore', async () => {
  const phone = await createPhone({ customers: [buildCustomer()] });

  expect(await runDelayedCheck(phone, HOUR_MS)).toEqual([]);
});

test('a change is uploaded an hour after the last backup, and not before', async () => {
  const phone = await createBackedUpPhone();
  await editCustomer(phone);

  expect(await runDelayedCheck(phone, HOUR_MS - 1)).toEqual([]);
  expect(await runDelayedCheck(phone, 1)).toEqual(['PUT /backup']);
});

test('an unchanged store is not uploaded', async () => {
  expect(await runDelayedCheck(await createBackedUpPhone(), HOUR_MS)).toEqual([]);
});

test('a clock that was set back does not suspend backups', async () => {
  const phone = await createBackedUpPhone();
  await editCustomer(phone);

  expect(await runDelayedCheck(phone, -24 * HOUR_MS)).toEqual(['PUT /backup']);
});

test('a check while offline does not delay the backup after reconnecting', async () => {
  const phone = await createBackedUpPhone();
  await editCustomer(phone);
  phone.network.setOnline(false);
  await runDelayedCheck(phone, HOUR_MS);
  phone.network.setOnline(true);

  expect(await runDelayedCheck(phone, 0)).toEqual(['PUT /backup']);
});

test('a restore is not uploaded back', async () => {
  const second = await createPhone({}, (await createBackedUpPhone()).backend);
  await restorePhone(second);

  expect(await runDelayedCheck(second, HOUR_MS)).toEqual([]);
});

test('what a phone had before its restore is uploaded', async () => {
  const { backend } = await createBackedUpPhone();
  const second = await createPhone({ customers: [buildCustomer({ id: 'own' })] }, backend);
  await restorePhone(second);

  expect(await runDelayedCheck(second, 0)).toEqual(['PUT /backup']);
});

test('signing in to another account uploads nothing', async () => {
  const phone = await createBackedUpPhone();
  await signInPhone(phone, 'other@example.com');
  await editCustomer(phone);

  expect(await runDelayedCheck(phone, HOUR_MS)).toEqual([]);
});

test('returning to an account after using another uploads nothing', async () => {
  const phone = await createBackedUpPhone();
  await signInPhone(phone, 'other@example.com');
  await editCustomer(phone);
  await createBackup(phone);
  await signInPhone(phone);

  expect(await runDelayedCheck(phone, HOUR_MS)).toEqual([]);
});

test('a conflict is recorded and pauses automatic backups', async () => {
  const phone = await createBackedUpPhone();
  const second = await createPhone({}, phone.backend);
  await restorePhone(second);
  await createBackup(second);
  await editCustomer(phone);
  await runDelayedCheck(phone, HOUR_MS);

  expect((await getMeta(phone)).hasConflict).toBe(true);
  expect(await runDelayedCheck(phone, HOUR_MS)).toEqual([]);
});

test('failures are reported after a week, until a backup succeeds', async () => {
  const phone = await createBackedUpPhone();
  await editCustomer(phone);
  phone.network.faults.isFailing = true;
  await runDelayedCheck(phone, HOUR_MS);

  await runDelayedCheck(phone, 6 * 24 * HOUR_MS);
  expect(hasFailedForWeek(await getMeta(phone))).toBe(false);

  await runDelayedCheck(phone, 24 * HOUR_MS);
  expect(hasFailedForWeek(await getMeta(phone))).toBe(true);

  phone.network.faults.isFailing = false;
  await runDelayedCheck(phone, HOUR_MS);
  expect(hasFailedForWeek(await getMeta(phone))).toBe(false);
});
