import { splitIntoChunks } from '../../../shared/domain/chunks';
import type { Collections, Records } from '../../../shared/domain/collections';
import type { Document } from '../../../shared/domain/entities/document';
import { compareStrings } from '../../../shared/domain/ordering';
import type { AppFile, FileService } from '../../../shared/domain/services';
import { decodeSnapshot } from '../domain/decodeSnapshot';
import { SnapshotEncoder } from '../domain/SnapshotEncoder';
import { yieldToEventLoop } from '../domain/yieldToEventLoop';

/**
 * Records per write, sized to take well under 100 ms without a JIT compiler. The order is that of
 * the restore, which the painter can watch: a document arrives after its customer and payments.
 */
const BATCH_SIZES = { customers: 200, clauses: 100, presets: 20, payments: 50, documents: 20 };

export type BatchedCollectionName = keyof typeof BATCH_SIZES;

export const BATCHED_COLLECTION_NAMES = Object.keys(BATCH_SIZES) as BatchedCollectionName[];

export interface RestoreBatch<Name extends BatchedCollectionName = BatchedCollectionName> {
  collection: Name;
  records: Records[Name][];
}

/** Puts each quote beside its invoices, so that a converted quote does not arrive as accepted. */
function sortByJob(documents: readonly Document[]): Document[] {
  const getJobId = (document: Document): string => document.sourceQuoteId ?? document.id;
  return [...documents].sort((left, right) => compareStrings(getJobId(left), getJobId(right)));
}

export function splitIntoBatches(collections: Collections): RestoreBatch[] {
  const sortedCollections = { ...collections, documents: sortByJob(collections.documents) };
  return BATCHED_COLLECTION_NAMES.flatMap(collection =>
    splitIntoChunks<Records[BatchedCollectionName]>(
      sortedCollections[collection],
      BATCH_SIZES[collection],
    ).map(records => ({ collection, records })),
  );
}

// Not in the caches directory, which the system may empty before the next launch.
function getJournalFile(index: number): AppFile {
  return { directory: 'documents', name: `restore-${index}.json` };
}

/** Writes each batch to a file of its own, as a snapshot of one collection. */
export async function writeJournal(
  files: FileService,
  batches: RestoreBatch[],
  onProgress: (fraction: number) => void,
): Promise<void> {
  for (const [index, { collection, records }] of batches.entries()) {
    const encoder = new SnapshotEncoder();
    const json = [
      encoder.beginCollection(collection),
      ...records.map(record => encoder.encodeRecord(record)),
      ...encoder.endSnapshot(),
    ].join('');
    await files.writeFile(getJournalFile(index), json, 'utf8');
    onProgress((index + 1) / batches.length);
    await yieldToEventLoop();
  }
}

export async function readJournal(files: FileService, fileCount: number): Promise<RestoreBatch[]> {
  const batches: RestoreBatch[] = [];
  for (let index = 0; index < fileCount; index += 1) {
    const json = await files.readFile(getJournalFile(index), 'utf8');
    batches.push(...splitIntoBatches(await decodeSnapshot(JSON.parse(json))));
  }
  return batches;
}

/** Deletes the last file first, so that a later call finds what an interruption leaves. */
export async function deleteJournal(files: FileService): Promise<void> {
  let fileCount = 0;
  while (await files.hasFile(getJournalFile(fileCount))) {
    fileCount += 1;
  }
  for (let index = fileCount - 1; index >= 0; index -= 1) {
    await files.deleteFile(getJournalFile(index));
  }
}
