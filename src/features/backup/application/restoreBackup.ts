import { getCredentials } from '../../../shared/infrastructure/api/session';
import { hasSettingsConflict, type Settings, type SettingsSource } from '../domain/mergeSettings';
import type { RestoreSummary } from '../domain/restoreSummary';
import { getBackupActivity } from '../infrastructure/BackupActivity';
import { getBackupMetaState } from '../infrastructure/backupState';
import { applyBackup } from './applyBackup';
import type { BackupDependencies } from './BackupDependencies';
import { downloadBackup } from './downloadBackup';
import { finishPendingRestore } from './finishPendingRestore';

/** Asks the painter whose Business and Rates to keep. Resolves with null to cancel the restore. */
export type SettingsChooser = (local: Settings, remote: Settings) => Promise<SettingsSource | null>;

/** Merges the signed-in account's backup into the store. Resolves with null if it is cancelled. */
export function restoreBackup(
  dependencies: BackupDependencies,
  chooseSettings: SettingsChooser,
): Promise<RestoreSummary | null> {
  const { store } = dependencies;
  return getBackupActivity(store).runExclusive(async () => {
    const credentials = await getCredentials(dependencies);
    await finishPendingRestore(dependencies);
    const backup = await downloadBackup(dependencies, credentials);
    const { revision } = await store.getState(getBackupMetaState(credentials.userId));
    if (revision !== null) {
      return applyBackup(dependencies, backup, null);
    }
    const local = { business: await store.getBusiness(), rates: await store.getRates() };
    const source = hasSettingsConflict(local, backup.settings)
      ? await chooseSettings(local, backup.settings)
      : 'backup';
    return source === null ? null : applyBackup(dependencies, backup, source);
  });
}
