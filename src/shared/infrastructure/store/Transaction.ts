import { COLLECTION_SCHEMAS, type CollectionName, type Records } from '../../domain/collections';
import { STATE_KIND, type LocalState } from './LocalState';
import type { StorageEntry } from './JsonStorage';

export type RecordWrite<Name extends CollectionName = CollectionName> = {
  [Each in Name]: { collection: Each; record: Records[Each]; isEdit: boolean };
}[Name];

/**
 * Collects writes that the store commits in one atomic call, of fewer than 999 keys; a document
 * takes two. Reads from the store do not see them until then.
 */
export class Transaction {
  readonly recordWrites: RecordWrite[] = [];
  readonly stateEntries: StorageEntry[] = [];

  /** An edit: the record is validated, and the store advances its `updatedAt`. */
  saveRecord<Name extends CollectionName>(collection: Name, record: Records[Name]): void {
    const validRecord = COLLECTION_SCHEMAS[collection].parse(record);
    this.recordWrites.push({ collection, record: validRecord, isEdit: true } as RecordWrite);
  }

  /** Not an edit, such as a merged record or a counter: `updatedAt` is stored as given. */
  writeRecord<Name extends CollectionName>(collection: Name, record: Records[Name]): void {
    this.recordWrites.push({ collection, record, isEdit: false } as RecordWrite);
  }

  setState<Value>(state: LocalState<Value>, value: Value): void {
    this.stateEntries.push({ kind: STATE_KIND, id: state.id, value: state.schema.parse(value) });
  }
}
