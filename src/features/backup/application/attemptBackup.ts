import { assertOnline } from '../../../shared/domain/assertOnline';
import type { Credentials } from '../../../shared/infrastructure/api/session';
import type { BackupMeta } from '../domain/backupMeta';
import {
  AUTOMATIC_USER_ID_STATE,
  getBackupMetaState,
  updateBackupMeta,
} from '../infrastructure/backupState';
import type { BackupDependencies } from './BackupDependencies';
import { finishPendingRestore } from './finishPendingRestore';
import { uploadBackup, type UploadResult } from './uploadBackup';
import { deleteSnapshotFiles } from './writeSnapshotFiles';

export type BackupOutcome = UploadResult['outcome'];

/** Backs up and records the outcome. The caller holds the `BackupActivity` lock. */
export async function attemptBackup(
  dependencies: BackupDependencies,
  credentials: Credentials,
): Promise<BackupOutcome> {
  const { store, files, clock } = dependencies;
  const { userId } = credentials;
  const saveMeta = (changes: Partial<BackupMeta>): Promise<void> =>
    store.runTransaction(transaction => updateBackupMeta(store, transaction, userId, changes));

  await assertOnline(dependencies.network);
  const lastAttemptAt = clock.getNow().toISOString();
  const { failingSince } = await store.getState(getBackupMetaState(userId));
  try {
    await finishPendingRestore(dependencies);
    const result = await uploadBackup(dependencies, credentials);
    if (result.outcome === 'conflict') {
      await saveMeta({ lastAttemptAt, failingSince: null, hasConflict: true });
      return result.outcome;
    }
    await store.runTransaction(transaction => {
      transaction.setState(AUTOMATIC_USER_ID_STATE, userId);
      transaction.setState(getBackupMetaState(userId), {
        revision: result.revision,
        lastBackupAt: clock.getNow().toISOString(),
        backedUpChangeCount: result.manifest.changeCount,
        omittedKeys: result.manifest.missingKeys,
        lastAttemptAt,
        failingSince: null,
        hasConflict: false,
      });
    });
    return result.outcome;
  } catch (error) {
    await saveMeta({ lastAttemptAt, failingSince: failingSince ?? lastAttemptAt });
    throw error;
  } finally {
    // The files are in the caches directory, and the next backup replaces them.
    await deleteSnapshotFiles(files).catch(() => undefined);
  }
}
