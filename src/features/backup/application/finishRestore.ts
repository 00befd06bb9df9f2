import { dequal } from 'dequal';
import { EPOCH, type Entity } from '../../../shared/domain/entities/entity';
import {
  CHANGE_COUNT_STATE,
  type RecordStore,
} from '../../../shared/infrastructure/store/RecordStore';
import { findCollisions } from '../domain/findCollisions';
import type { Settings } from '../domain/mergeSettings';
import { createRecordKey } from '../domain/recordKeys';
import type { RestoreSummary } from '../domain/restoreSummary';
import { selectDocuments } from '../domain/selectDocuments';
import { yieldToEventLoop } from '../domain/yieldToEventLoop';
import { getBackupActivity } from '../infrastructure/BackupActivity';
import {
  AUTOMATIC_USER_ID_STATE,
  getPendingRestore,
  PENDING_RESTORE_STATE,
  RESTORE_SUMMARY_STATE,
  updateBackupMeta,
} from '../infrastructure/backupState';
import {
  BATCHED_COLLECTION_NAMES,
  deleteJournal,
  type RestoreBatch,
} from '../infrastructure/restoreJournal';
import type { StorageDependencies } from './BackupDependencies';
import { mergeBatch } from './mergeBatch';
import { renumberDrafts } from './renumberDrafts';
import { undeleteReferencedCustomers } from './undeleteReferencedCustomers';

/** Screens show a restore's records after this many batches. */
const BATCHES_PER_REFRESH = 25;

/**
 * Whether the store holds anything that the backup lacks. Uploading when it does not would give
 * the other phone a conflict over nothing.
 */
async function isStoreAhead(
  store: RecordStore,
  remoteSettings: Settings,
  batches: RestoreBatch[],
): Promise<boolean> {
  for (const name of BATCHED_COLLECTION_NAMES) {
    const records: readonly Entity[] =
      name === 'documents'
        ? (await store.getDocumentIndex()).listItems()
        : await store.listRecords(name);
    const remoteRecords = batches.flatMap(batch =>
      batch.collection === name ? batch.records : [],
    );
    const remoteTimestamps = new Map(remoteRecords.map(({ id, updatedAt }) => [id, updatedAt]));
    const isAhead = ({ id, updatedAt }: Entity): boolean =>
      updatedAt > (remoteTimestamps.get(id) ?? EPOCH);
    if (records.some(isAhead)) {
      return true;
    }
    await yieldToEventLoop();
  }
  const settings = { business: await store.getBusiness(), rates: await store.getRates() };
  return !dequal(settings, remoteSettings);
}

/** The restore's last write. Only from here on may a backup replace the merged revision. */
function saveRevision(store: RecordStore, batches: RestoreBatch[]): Promise<RestoreSummary> {
  return store.runTransaction(async transaction => {
    const pending = await getPendingRestore(store);
    const isAhead = await isStoreAhead(store, pending.settings, batches);
    const collisions = findCollisions(
      await store.getDocumentIndex(),
      new Set(pending.repeatedPaymentDocumentIds),
    );
    const summary = { ...pending.summary, ...collisions };
    const { business } = pending.settings;
    await updateBackupMeta(store, transaction, pending.userId, {
      revision: pending.revision,
      lastBackupAt: pending.savedAt,
      backedUpChangeCount: isAhead ? null : await store.getState(CHANGE_COUNT_STATE),
      omittedKeys: business.updatedAt === EPOCH ? [createRecordKey('business', business.id)] : [],
      hasConflict: false,
      ...(!isAhead && { failingSince: null }),
    });
    transaction.setState(AUTOMATIC_USER_ID_STATE, pending.userId);
    transaction.setState(RESTORE_SUMMARY_STATE, summary);
    transaction.setState(PENDING_RESTORE_STATE, null);
    return summary;
  });
}

async function mergeBatches(store: RecordStore, batches: RestoreBatch[]): Promise<void> {
  for (const [index, batch] of batches.entries()) {
    await mergeBatch(store, batch);
    getBackupActivity(store).reportProgress('restoring', 0.5 + (0.5 * index) / batches.length);
    await yieldToEventLoop();
    if ((index + 1) % BATCHES_PER_REFRESH === 0) {
      // Sorting these batches into the list keeps the index from sorting all of them in one block.
      (await store.getDocumentIndex()).listItems();
      await yieldToEventLoop();
      await store.publishDeferredChanges();
    }
  }
}

/** Completes the pending restore from `batches`, however many of them were merged before. */
export async function finishRestore(
  { store, files }: StorageDependencies,
  batches: RestoreBatch[],
): Promise<RestoreSummary> {
  await mergeBatches(store, batches).finally(() => store.publishDeferredChanges());
  const remoteDocuments = batches.flatMap(({ records }) => selectDocuments(records));
  await renumberDrafts(store, remoteDocuments);
  await undeleteReferencedCustomers(store);
  const summary = await saveRevision(store, batches);
  // The restore is complete. The next launch deletes any file that this leaves.
  await deleteJournal(files).catch(() => undefined);
  return summary;
}
