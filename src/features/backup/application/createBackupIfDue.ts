import { getCredentials, SESSION_STATE } from '../../../shared/infrastructure/api/session';
import { CHANGE_COUNT_STATE } from '../../../shared/infrastructure/store/RecordStore';
import { isBackupDue } from '../domain/backupMeta';
import { getBackupActivity } from '../infrastructure/BackupActivity';
import { AUTOMATIC_USER_ID_STATE, getBackupMetaState } from '../infrastructure/backupState';
import { attemptBackup } from './attemptBackup';
import type { BackupDependencies } from './BackupDependencies';

async function attemptIfDue(dependencies: BackupDependencies): Promise<void> {
  const { store, clock } = dependencies;
  const session = await store.getState(SESSION_STATE);
  if (!session || session.isExpired) {
    return;
  }
  const credentials = await getCredentials(dependencies);
  const automaticUserId = await store.getState(AUTOMATIC_USER_ID_STATE);
  const meta = await store.getState(getBackupMetaState(credentials.userId));
  const changeCount = await store.getState(CHANGE_COUNT_STATE);
  if (credentials.userId === automaticUserId && isBackupDue(meta, changeCount, clock.getNow())) {
    await attemptBackup(dependencies, credentials);
  }
}

/** The automatic backup. It never rejects: failures are recorded, and shown when they persist. */
export function createBackupIfDue(dependencies: BackupDependencies): Promise<void> {
  return getBackupActivity(dependencies.store)
    .runExclusive(() => attemptIfDue(dependencies))
    .catch(() => undefined);
}
