import { getBackupActivity } from '../infrastructure/BackupActivity';
import { PENDING_RESTORE_STATE, updateBackupMeta } from '../infrastructure/backupState';
import { deleteJournal, readJournal } from '../infrastructure/restoreJournal';
import type { StorageDependencies } from './BackupDependencies';
import { finishRestore } from './finishRestore';

/**
 * Leaves no restore pending, or rejects. An unreadable journal is dropped and reported as a
 * conflict: its revision was never saved, so the server still holds all that it held.
 */
export async function finishPendingRestore(dependencies: StorageDependencies): Promise<void> {
  const { store, files } = dependencies;
  const pending = await store.getState(PENDING_RESTORE_STATE);
  if (pending) {
    getBackupActivity(store).reportProgress('restoring', 0.5);
    const batches = await readJournal(files, pending.journalFileCount).catch(() => null);
    if (batches) {
      await finishRestore(dependencies, batches);
      return;
    }
    await store.runTransaction(async transaction => {
      await updateBackupMeta(store, transaction, pending.userId, { hasConflict: true });
      transaction.setState(PENDING_RESTORE_STATE, null);
    });
  }
  await deleteJournal(files);
}
