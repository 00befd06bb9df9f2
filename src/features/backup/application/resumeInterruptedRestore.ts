import { getBackupActivity } from '../infrastructure/BackupActivity';
import type { StorageDependencies } from './BackupDependencies';
import { finishPendingRestore } from './finishPendingRestore';

/**
 * Runs at launch and never rejects. After a failure the restore stays pending: a notice says so,
 * and the next backup, restore or launch continues it.
 */
export function resumeInterruptedRestore(dependencies: StorageDependencies): Promise<void> {
  return getBackupActivity(dependencies.store)
    .runExclusive(() => finishPendingRestore(dependencies))
    .catch(() => undefined);
}
