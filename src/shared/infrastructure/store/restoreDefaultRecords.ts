import type { Records } from '../../domain/collections';
import type { RecordStore } from './RecordStore';

/** Resets or brings back each of `defaults`, and leaves the painter's own records alone. */
export function restoreDefaultRecords<Name extends 'presets' | 'clauses'>(
  store: RecordStore,
  name: Name,
  defaults: readonly Records[Name][],
): Promise<void> {
  return store.runTransaction(transaction =>
    defaults.forEach(record => transaction.saveRecord(name, record)),
  );
}
