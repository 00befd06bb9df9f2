import { dequal } from 'dequal';
import type { Business } from '../../../shared/domain/entities/business';
import { UserFacingError } from '../../../shared/domain/errors';
import { getLogoFile } from '../../../shared/domain/logo';
import type { FileService } from '../../../shared/domain/services';
import { IS_ONBOARDED_STATE } from '../../../shared/infrastructure/store/onboardingState';
import { mergeSettings, type SettingsSource } from '../domain/mergeSettings';
import { findPaymentConflicts } from '../domain/paymentConflicts';
import { EMPTY_SUMMARY, type RestoreSummary } from '../domain/restoreSummary';
import { getBackupActivity } from '../infrastructure/BackupActivity';
import { PENDING_RESTORE_STATE } from '../infrastructure/backupState';
import { splitIntoBatches, writeJournal } from '../infrastructure/restoreJournal';
import type { StorageDependencies } from './BackupDependencies';
import type { RemoteBackup } from './downloadBackup';
import { finishRestore } from './finishRestore';

/** Resolves with the backup's Business, which names no logo if this phone cannot have the file. */
async function writeRemoteLogo(files: FileService, backup: RemoteBackup): Promise<Business> {
  const { business } = backup.settings;
  if (business.logoFileName === null) {
    return business;
  }
  const logoFile = getLogoFile(business.logoFileName);
  if (backup.logoBase64 !== null) {
    await files.writeFile(logoFile, backup.logoBase64, 'base64');
  }
  return (await files.hasFile(logoFile)) ? business : { ...business, logoFileName: null };
}

/**
 * The restore's first write. It raises the counters before any document arrives, and commits the
 * phone to the journal. Resolves with the names of the logo files that lost the merge.
 */
async function beginRestore(
  { store, files }: StorageDependencies,
  backup: RemoteBackup,
  firstMergeSource: SettingsSource | null,
  journalFileCount: number,
): Promise<string[]> {
  const remote = { ...backup.settings, business: await writeRemoteLogo(files, backup) };
  return store.runTransaction(async transaction => {
    const local = { business: await store.getBusiness(), rates: await store.getRates() };
    const merged = mergeSettings(local, remote, firstMergeSource);
    transaction.writeRecord('business', merged.business);
    transaction.writeRecord('rates', merged.rates);
    const updatedCount = (['business', 'rates'] as const).filter(
      name =>
        merged[name].updatedAt === remote[name].updatedAt && !dequal(merged[name], local[name]),
    ).length;
    const { repeatedPaymentDocumentIds, currencyChanges } = findPaymentConflicts(
      {
        documents: (await store.getDocumentIndex()).listItems(),
        payments: await store.listRecords('payments'),
      },
      backup.collections,
    );
    const { userId, revision, savedAt } = backup;
    transaction.setState(PENDING_RESTORE_STATE, {
      userId,
      revision,
      savedAt,
      settings: remote,
      journalFileCount,
      repeatedPaymentDocumentIds,
      summary: {
        ...EMPTY_SUMMARY,
        currencyChanges,
        updated: { documents: 0, others: updatedCount },
      },
    });
    // Onboarding after this write would replace the restored Business with a newer, empty one.
    transaction.setState(IS_ONBOARDED_STATE, true);
    return [local.business.logoFileName, remote.business.logoFileName].filter(
      (name): name is string => name !== null && name !== merged.business.logoFileName,
    );
  });
}

/** Merges a downloaded backup into the store. No restore may be pending. */
export async function applyBackup(
  dependencies: StorageDependencies,
  backup: RemoteBackup,
  firstMergeSource: SettingsSource | null,
): Promise<RestoreSummary> {
  const { store, files } = dependencies;
  const batches = splitIntoBatches(backup.collections);
  await writeJournal(files, batches, fraction =>
    getBackupActivity(store).reportProgress('restoring', 0.4 + 0.1 * fraction),
  );
  const unusedLogoNames = await beginRestore(
    dependencies,
    backup,
    firstMergeSource,
    batches.length,
  );
  await Promise.allSettled(unusedLogoNames.map(name => files.deleteFile(getLogoFile(name))));
  try {
    return await finishRestore(dependencies, batches);
  } catch (error) {
    throw new UserFacingError(
      `applyBackup: revision "${backup.revision}" is partly merged: ${String(error)}`,
      "The restore didn't finish. Nothing was lost. Check that your phone has free space, then restore again.",
    );
  }
}
