import { splitIntoChunks } from '../../src/shared/domain/chunks';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  type Records,
} from '../../src/shared/domain/collections';
import { ENTITLEMENT_STATE } from '../../src/shared/infrastructure/store/entitlementState';
import type { RecordStore } from '../../src/shared/infrastructure/store/RecordStore';

const RECORDS_PER_TRANSACTION = 400;

/** Stores `records` with the `updatedAt` that they have. */
export async function writeRecords(
  store: RecordStore,
  records: Partial<Collections>,
): Promise<void> {
  for (const name of COLLECTION_NAMES) {
    const collection: readonly Records[CollectionName][] = records[name] ?? [];
    for (const chunk of splitIntoChunks(collection, RECORDS_PER_TRANSACTION)) {
      await store.runTransaction(transaction =>
        chunk.forEach(record => transaction.writeRecord(name, record)),
      );
    }
  }
}

/** Sets the cached entitlement only; the fake app store has its own state. */
export function grantPro(store: RecordStore): Promise<void> {
  return store.setState(ENTITLEMENT_STATE, { isPro: true, expiresAt: null, checkedAt: null });
}
