import pLimit from 'p-limit';
import { z } from 'zod';
import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type CollectionName,
  type Collections,
  type Records,
} from '../../domain/collections';
import type { DocumentIndex } from '../../domain/DocumentIndex';
import { BUSINESS_ID, type Business } from '../../domain/entities/business';
import { RATES_ID, type Rates } from '../../domain/entities/rates';
import { UnreadableRecordError } from '../../domain/errors';
import { pickChangedFields } from '../../domain/pickChangedFields';
import type { Clock, KeyValueStorage, Unsubscribe } from '../../domain/services';
import { ChangePublisher, type StoreChange, type StoreListener } from './ChangePublisher';
import { commitTransaction } from './commitTransaction';
import { JsonStorage } from './JsonStorage';
import { STATE_KIND, type LocalState } from './LocalState';
import { RecordCache, SUMMARY_KIND, type CachedCollectionName } from './RecordCache';
import { Transaction } from './Transaction';

type Operation<Result> = (transaction: Transaction) => Result | Promise<Result>;

export interface StoreOptions {
  storage: KeyValueStorage;
  clock: Clock;
  /** Business, Rates and the built-ins. Each is read in place of a record that was never stored. */
  defaultRecords: Partial<Collections>;
}

/** Counts the transactions that wrote a record, so that a backup knows whether it is current. */
export const CHANGE_COUNT_STATE: LocalState<number> = {
  id: 'changeCount',
  schema: z.int(),
  defaultValue: 0,
};

/** The repository of every collection. Reads include deleted records. Open it with `openStore`. */
export class RecordStore {
  private readonly enqueue = pLimit(1);
  private readonly changes = new ChangePublisher();
  private readonly storage: JsonStorage;
  private readonly cache: RecordCache;
  private readonly clock: Clock;

  constructor(options: StoreOptions) {
    this.storage = new JsonStorage(options.storage, () => this.changes.publish());
    this.cache = new RecordCache(this.storage, options.defaultRecords);
    this.clock = options.clock;
  }

  /** Leaves out ids that are missing or unreadable. */
  async findRecords<Name extends CollectionName>(
    name: Name,
    ids: readonly string[],
  ): Promise<Records[Name][]> {
    if (name === 'documents') {
      return this.storage.readValues(name, ids, COLLECTION_SCHEMAS[name]);
    }
    const records = await this.cache.getCollection(name as CachedCollectionName);
    return ids.flatMap(id => records.get(id) ?? []) as Records[Name][];
  }

  async findRecord<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<Records[Name] | null> {
    const [record] = await this.findRecords(name, [id]);
    return record ?? null;
  }

  async getRecord<Name extends CollectionName>(name: Name, id: string): Promise<Records[Name]> {
    const record = await this.findRecord(name, id);
    if (!record) {
      throw new UnreadableRecordError(name, id);
    }
    return record;
  }

  /** Default records come first, in their given order. */
  async listRecords<Name extends CachedCollectionName>(name: Name): Promise<Records[Name][]> {
    return [...(await this.cache.getCollection(name)).values()];
  }

  listDocumentIds(): Promise<string[]> {
    return this.storage.listIds('documents');
  }

  /** The records found unreadable so far that nothing has replaced. */
  async listUnreadableRecords(): Promise<{ collection: CollectionName; id: string }[]> {
    const entries = await this.storage.listUnreadableEntries();
    return COLLECTION_NAMES.flatMap(collection =>
      entries.filter(({ kind }) => kind === collection).map(({ id }) => ({ collection, id })),
    );
  }

  getBusiness(): Promise<Business> {
    return this.getRecord('business', BUSINESS_ID);
  }

  getRates(): Promise<Rates> {
    return this.getRecord('rates', RATES_ID);
  }

  getDocumentIndex(): Promise<DocumentIndex> {
    return this.cache.getDocumentIndex();
  }

  async getState<Value>(state: LocalState<Value>): Promise<Value> {
    const [value] = await this.storage.readValues(STATE_KIND, [state.id], state.schema);
    return value ?? state.defaultValue;
  }

  setState<Value>(state: LocalState<Value>, value: Value): Promise<void> {
    return this.runTransaction(transaction => transaction.setState(state, value));
  }

  saveRecord<Name extends CollectionName>(name: Name, record: Records[Name]): Promise<void> {
    return this.runTransaction(transaction => transaction.saveRecord(name, record));
  }

  /**
   * Saves a form. Only the fields that differ from `initial` are applied to the stored record, which
   * a restore may have replaced while the form was open. A record that it deleted is undeleted.
   */
  saveChanges<Name extends CachedCollectionName>(
    name: Name,
    initial: Records[Name],
    fields: Partial<Records[Name]>,
  ): Promise<void> {
    return this.runTransaction(async transaction => {
      const current = (await this.findRecord(name, initial.id)) ?? initial;
      transaction.saveRecord(name, {
        ...current,
        deleted: false,
        ...pickChangedFields(initial, fields),
      });
    });
  }

  /**
   * Runs `operation` while no other transaction runs, then commits its writes atomically.
   * Resolves after the listeners have. `operation` must not start another transaction.
   */
  async runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    const { result, change } = await this.commitOperation(operation);
    await this.changes.publish(change);
    return result;
  }

  /**
   * For the many steps of a long task. Listeners learn of its writes at the next
   * `publishDeferredChanges`, so that screens do not render after every step.
   */
  async runDeferredTransaction(operation: Operation<void>): Promise<void> {
    this.changes.defer((await this.commitOperation(operation)).change);
  }

  publishDeferredChanges(): Promise<void> {
    return this.changes.publishDeferred();
  }

  /** Flags the summary of a document whose body is unreadable. A restore brings the document back. */
  async deleteUnreadableDocument(id: string): Promise<void> {
    await this.enqueue(async () => {
      const index = await this.getDocumentIndex();
      const summary = index.findSummary(id);
      if (summary && !(await this.findRecord('documents', id))) {
        const value = { ...summary, deleted: true };
        await this.storage.writeEntries([{ kind: SUMMARY_KIND, id, value }]);
        index.setSummary(value);
      }
    });
    await this.changes.publish({ collections: ['documents'], stateIds: [] });
  }

  /** `listener` runs after each transaction, and when a record is found unreadable. */
  subscribe(listener: StoreListener): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  private commitOperation<Result>(
    operation: Operation<Result>,
  ): Promise<{ result: Result; change: StoreChange }> {
    return this.enqueue(async () => {
      const transaction = new Transaction();
      const result = await operation(transaction);
      if (transaction.recordWrites.length > 0) {
        transaction.setState(CHANGE_COUNT_STATE, (await this.getState(CHANGE_COUNT_STATE)) + 1);
      }
      await commitTransaction(this.storage, this.cache, transaction, this.clock.getNow());
      const collections = [...new Set(transaction.recordWrites.map(write => write.collection))];
      const stateIds = transaction.stateEntries.map(entry => entry.id);
      return { result, change: { collections, stateIds } };
    });
  }
}
