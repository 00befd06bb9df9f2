import { dequal } from 'dequal';
import { summarizeDocument } from '../../domain/documentSummary';
import type { Document } from '../../domain/entities/document';
import { EPOCH, getNextUpdatedAt, type Entity } from '../../domain/entities/entity';
import type { JsonStorage, StorageEntry } from './JsonStorage';
import { SUMMARY_KIND, type RecordCache } from './RecordCache';
import type { RecordWrite, Transaction } from './Transaction';

interface PreparedWrite {
  entries: StorageEntry[];
  updateCache: () => void;
}

function stampRecord<Record extends Entity>(
  write: { record: Record; isEdit: boolean },
  previous: Entity | null | undefined,
  now: Date,
): Record {
  return write.isEdit
    ? { ...write.record, updatedAt: getNextUpdatedAt(previous?.updatedAt ?? EPOCH, now) }
    : write.record;
}

async function prepareDocumentWrite(
  cache: RecordCache,
  write: { record: Document; isEdit: boolean },
  now: Date,
): Promise<PreparedWrite> {
  const index = await cache.getDocumentIndex();
  const document = stampRecord(write, index.findSummary(write.record.id), now);
  const summary = summarizeDocument(document);
  return {
    entries: [
      { kind: 'documents', id: document.id, value: document },
      { kind: SUMMARY_KIND, id: document.id, value: summary },
    ],
    updateCache: () => index.setSummary(summary),
  };
}

async function prepareWrite(
  cache: RecordCache,
  write: RecordWrite,
  now: Date,
): Promise<PreparedWrite | null> {
  if (write.collection === 'documents') {
    return prepareDocumentWrite(cache, write, now);
  }
  // Other collections are saved without waiting for a long list to load.
  const isIndexed = write.collection === 'payments' || write.collection === 'customers';
  const index = isIndexed ? await cache.getDocumentIndex() : null;
  const records: Map<string, Entity> = await cache.getCollection(write.collection);
  const previous = records.get(write.record.id);
  if (write.isEdit && dequal(previous, { ...write.record, updatedAt: previous?.updatedAt })) {
    // Saving without a change must not supersede an edit from another phone.
    return null;
  }
  const { updatedAt } = stampRecord<Entity>(write, previous, now);
  const record = { ...write.record, updatedAt };
  return {
    entries: [{ kind: write.collection, id: record.id, value: record }],
    updateCache: () => {
      records.set(record.id, record);
      if (write.collection === 'payments') {
        index?.setPayment({ ...write.record, updatedAt });
      } else if (write.collection === 'customers') {
        index?.setCustomer({ ...write.record, updatedAt });
      }
    },
  };
}

/** Writes the transaction in one storage call. The cache changes only after that call succeeds. */
export async function commitTransaction(
  storage: JsonStorage,
  cache: RecordCache,
  transaction: Transaction,
  now: Date,
): Promise<void> {
  const preparedWrites = await Promise.all(
    transaction.recordWrites.map(write => prepareWrite(cache, write, now)),
  );
  const writes = preparedWrites.filter(write => write !== null);
  const entries = [...writes.flatMap(write => write.entries), ...transaction.stateEntries];
  if (entries.length > 0) {
    await storage.writeEntries(entries);
  }
  writes.forEach(write => write.updateCache());
}
