import { splitIntoChunks } from '../../../shared/domain/chunks';
import type { Document } from '../../../shared/domain/entities/document';
import { allocateNumber } from '../../../shared/domain/numbering';
import { compareStrings } from '../../../shared/domain/ordering';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';
import { yieldToEventLoop } from '../domain/yieldToEventLoop';
import { getPendingRestore, PENDING_RESTORE_STATE } from '../infrastructure/backupState';

const CHUNK_SIZE = 10;

function renumberChunk(store: RecordStore, ids: string[]): Promise<void> {
  return store.runTransaction(async transaction => {
    const documents = await store.findRecords('documents', ids);
    const drafts = documents.filter(each => each.status === 'draft' && !each.isNumberPublished);
    if (drafts.length === 0) {
      return;
    }
    const index = await store.getDocumentIndex();
    const pending = await getPendingRestore(store);
    const renumbered = [...pending.summary.renumbered];
    const newNumbers = new Set<string>();
    let business = await store.getBusiness();
    for (const draft of drafts) {
      const allocation = allocateNumber(
        business,
        draft.type,
        number => index.isNumberTaken(number) || newNumbers.has(number),
      );
      business = allocation.business;
      newNumbers.add(allocation.number);
      transaction.saveRecord('documents', { ...draft, number: allocation.number });
      renumbered.push({ oldNumber: draft.number, newNumber: allocation.number });
    }
    transaction.writeRecord('business', business);
    const summary = { ...pending.summary, renumbered };
    transaction.setState(PENDING_RESTORE_STATE, { ...pending, summary });
  });
}

/**
 * Gives a new number to each draft that shares one with a document of the backup, provided that
 * neither a customer nor another phone can have seen the draft.
 */
export async function renumberDrafts(
  store: RecordStore,
  remoteDocuments: readonly Document[],
): Promise<void> {
  const remoteIds = new Set(remoteDocuments.map(document => document.id));
  const remoteNumbers = new Set(remoteDocuments.map(document => document.number));
  const collidingIds = (await store.getDocumentIndex())
    .listItems()
    .filter(item => !remoteIds.has(item.id) && remoteNumbers.has(item.number))
    .sort(
      (left, right) =>
        compareStrings(left.createdAt, right.createdAt) ||
        compareStrings(left.number, right.number),
    )
    .map(item => item.id);
  for (const ids of splitIntoChunks(collidingIds, CHUNK_SIZE)) {
    await renumberChunk(store, ids);
    await yieldToEventLoop();
  }
}
