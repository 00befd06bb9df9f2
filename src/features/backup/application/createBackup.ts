import { getCredentials } from '../../../shared/infrastructure/api/session';
import { getBackupActivity } from '../infrastructure/BackupActivity';
import { attemptBackup, type BackupOutcome } from './attemptBackup';
import type { BackupDependencies } from './BackupDependencies';

/** Backs up to the signed-in account. After a conflict, restore and then call this again. */
export function createBackup(dependencies: BackupDependencies): Promise<BackupOutcome> {
  return getBackupActivity(dependencies.store).runExclusive(async () =>
    attemptBackup(dependencies, await getCredentials(dependencies)),
  );
}
