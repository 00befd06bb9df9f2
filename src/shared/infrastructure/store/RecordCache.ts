import {
  COLLECTION_SCHEMAS,
  type CollectionName,
  type Collections,
  type Records,
} from '../../domain/collections';
import { DocumentIndex } from '../../domain/DocumentIndex';
import {
  documentSummarySchema,
  summarizeDocument,
  type DocumentSummary,
} from '../../domain/documentSummary';
import type { Entity } from '../../domain/entities/entity';
import type { JsonStorage } from './JsonStorage';

export const SUMMARY_KIND = 'summaries';

/** Document bodies are read on demand; every other collection is small enough to keep. */
export type CachedCollectionName = Exclude<CollectionName, 'documents'>;

/** Loads each cached collection, and the document index, on first use. */
export class RecordCache {
  private readonly loads = new Map<string, Promise<unknown>>();
  private readonly storage: JsonStorage;
  private readonly defaultRecords: Partial<Collections>;

  constructor(storage: JsonStorage, defaultRecords: Partial<Collections>) {
    this.storage = storage;
    this.defaultRecords = defaultRecords;
  }

  getCollection<Name extends CachedCollectionName>(
    name: Name,
  ): Promise<Map<string, Records[Name]>> {
    return this.loadOnce(name, async () => {
      const ids = await this.storage.listIds(name);
      const stored = await this.storage.readValues(name, ids, COLLECTION_SCHEMAS[name]);
      const records: Entity[] = [...(this.defaultRecords[name] ?? []), ...stored];
      return new Map(records.map(record => [record.id, record as Records[Name]]));
    });
  }

  getDocumentIndex(): Promise<DocumentIndex> {
    return this.loadOnce(SUMMARY_KIND, async () => {
      const index = new DocumentIndex();
      (await this.getCollection('customers')).forEach(customer => index.setCustomer(customer));
      (await this.getCollection('payments')).forEach(payment => index.setPayment(payment));
      (await this.readSummaries()).forEach(summary => index.setSummary(summary));
      return index;
    });
  }

  /** A summary that is missing or unreadable is made again from its document. */
  private async readSummaries(): Promise<DocumentSummary[]> {
    const { storage } = this;
    const summaryIds = await storage.listIds(SUMMARY_KIND);
    const summaries = await storage.readValues(SUMMARY_KIND, summaryIds, documentSummarySchema);
    const summarizedIds = new Set(summaries.map(summary => summary.id));
    const missingIds = (await storage.listIds('documents')).filter(id => !summarizedIds.has(id));
    const documents = await storage.readValues(
      'documents',
      missingIds,
      COLLECTION_SCHEMAS.documents,
    );
    return [...summaries, ...documents.map(summarizeDocument)];
  }

  /** A failed load is not cached, so that Retry reads again. */
  private loadOnce<Result>(key: string, load: () => Promise<Result>): Promise<Result> {
    if (!this.loads.has(key)) {
      const result = load();
      result.catch(() => this.loads.delete(key));
      this.loads.set(key, result);
    }
    return this.loads.get(key) as Promise<Result>;
  }
}
