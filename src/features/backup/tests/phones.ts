import { CANNED_CODE, FakeBackend } from '../../../../dev/fakeBackend/FakeBackend';
import { createStandIns, type StandIns } from '../../../../dev/standIns/createStandIns';
import { grantPro, reopenStore, writeRecords } from '../../../../test/support/store';
import type { Collections } from '../../../shared/domain/collections';
import { getBackupMetaState } from '../infrastructure/backupState';
import { SESSION_STATE } from '../../../shared/infrastructure/api/session';
import { requestCode } from '../../account/application/requestCode';
import { signIn } from '../../account/application/signIn';
import { createBackup } from '../application/createBackup';
import { restoreBackup } from '../application/restoreBackup';
import { resumeInterruptedRestore } from '../application/resumeInterruptedRestore';
import { decodeSnapshot } from '../domain/decodeSnapshot';

export const EMAIL = 'painter@example.com';

export type Phone = Awaited<ReturnType<typeof launchPhone>>;

/** Opens the store and resumes a restore, as the app's launch does. */
export async function launchPhone(standIns: StandIns, backend: FakeBackend) {
  const phone = {
    ...(await reopenStore(standIns)),
    backend,
    apiBaseUrl: 'https://api.brushbook.test',
    fetch: standIns.network.wrapFetch(backend.fetch),
  };
  await resumeInterruptedRestore(phone);
  return phone;
}

export function relaunchPhone(phone: Phone) {
  phone.storage.resumeWrites();
  return launchPhone(phone, phone.backend);
}

export async function signInPhone(phone: Phone, email = EMAIL) {
  await requestCode(phone, email);
  await signIn(phone, email, CANNED_CODE);
}

/** A signed-in Pro phone that holds `records`. Its clock stands at 2027-03-10T12:00:00.000Z. */
export async function createPhone(records: Partial<Collections> = {}, backend = new FakeBackend()) {
  const standIns = createStandIns();
  standIns.clock.setNow('2027-03-10T12:00:00.000Z');
  const phone = await launchPhone(standIns, backend);
  await grantPro(phone.store);
  await writeRecords(phone.store, records);
  await signInPhone(phone);
  return phone;
}

/** The first phone has backed up `firstRecords`; the second has not restored yet. */
export async function createTwoPhones(
  firstRecords: Partial<Collections>,
  secondRecords: Partial<Collections> = {},
) {
  const first = await createPhone(firstRecords);
  await createBackup(first);
  return { first, second: await createPhone(secondRecords, first.backend) };
}

/** Answers a first merge's question with the backup's settings. */
export async function restorePhone(phone: Phone) {
  return (await restoreBackup(phone, async () => 'backup'))!;
}

export async function getMeta({ store }: Phone) {
  return store.getState(getBackupMetaState((await store.getState(SESSION_STATE))!.userId));
}

export function readBackup(backend: FakeBackend, email = EMAIL) {
  return decodeSnapshot(backend.findBackup(email)!.snapshot);
}

export async function listDocuments({ store }: Phone) {
  return store.findRecords('documents', (await store.listDocumentIds()).sort());
}

export function listIds(records: readonly { id: string }[]) {
  return records.map(record => record.id).sort();
}

export async function readStorage({ storage }: Phone) {
  return storage.getMany(await storage.getAllKeys());
}
