import { dequal } from 'dequal';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';
import { mergeRecord } from '../domain/mergeRecord';
import { selectDocuments } from '../domain/selectDocuments';
import { yieldToEventLoop } from '../domain/yieldToEventLoop';
import { getPendingRestore, PENDING_RESTORE_STATE } from '../infrastructure/backupState';
import type { BatchedCollectionName, RestoreBatch } from '../infrastructure/restoreJournal';
import { keepReplacedVersions } from './keepReplacedVersions';

/**
 * Reads and writes in one transaction, so that an edit made during the restore is merged like any
 * other. Merging a batch again changes nothing. The caller publishes the changes.
 */
export function mergeBatch<Name extends BatchedCollectionName>(
  store: RecordStore,
  { collection, records }: RestoreBatch<Name>,
): Promise<void> {
  return store.runDeferredTransaction(async transaction => {
    const ids = records.map(record => record.id);
    const localRecords = await store.findRecords(collection, ids);
    const localById = new Map(localRecords.map(record => [record.id, record]));
    // An unreadable built-in is read as its default, and stays listed until it is written.
    const unreadableIds = new Set((await store.listUnreadableRecords()).map(({ id }) => id));
    const pending = await getPendingRestore(store);
    const added = { ...pending.summary.added };
    const updated = { ...pending.summary.updated };

    for (const remote of records) {
      const local = localById.get(remote.id);
      const merged = mergeRecord(collection, local, remote);
      if (!dequal(merged, local) || unreadableIds.has(remote.id)) {
        transaction.writeRecord(collection, merged);
        (local ? updated : added)[collection === 'documents' ? 'documents' : 'others'] += 1;
      }
    }
    const replacedVersions = [
      ...pending.summary.replacedVersions,
      ...(await keepReplacedVersions(
        store,
        transaction,
        selectDocuments(localRecords),
        selectDocuments(records),
      )),
    ];
    if (transaction.recordWrites.length > 0) {
      const summary = { ...pending.summary, added, updated, replacedVersions };
      transaction.setState(PENDING_RESTORE_STATE, { ...pending, summary });
    }
    await yieldToEventLoop();
  });
}
