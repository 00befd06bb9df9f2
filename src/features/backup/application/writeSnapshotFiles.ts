import { splitIntoChunks } from '../../../shared/domain/chunks';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Records,
} from '../../../shared/domain/collections';
import type { Business } from '../../../shared/domain/entities/business';
import { EPOCH } from '../../../shared/domain/entities/entity';
import { getLogoFile } from '../../../shared/domain/logo';
import type { AppFile, FileService } from '../../../shared/domain/services';
import {
  CHANGE_COUNT_STATE,
  type RecordStore,
} from '../../../shared/infrastructure/store/RecordStore';
import { createRecordKey } from '../domain/recordKeys';
import { SnapshotEncoder } from '../domain/SnapshotEncoder';
import { yieldToEventLoop } from '../domain/yieldToEventLoop';
import { GzipFileWriter } from '../infrastructure/GzipFileWriter';
import type { StorageDependencies } from './BackupDependencies';

export const SNAPSHOT_FILE: AppFile = { directory: 'caches', name: 'backup.json.gz' };
export const LOGO_COPY_FILE: AppFile = { directory: 'caches', name: 'backup-logo' };

const DOCUMENT_CHUNK_SIZE = 10;
const CACHED_COLLECTION_NAMES = COLLECTION_NAMES.filter(name => name !== 'documents');

export interface SnapshotManifest {
  /** Every change up to this count is in the snapshot. Later ones may be. */
  changeCount: number;
  hasLogo: boolean;
  /** The keys of what this phone once had but could not put into the snapshot. */
  missingKeys: string[];
}

interface Checkpoint {
  /** The documents whose body is stored. */
  documentIds: string[];
  /** The documents that have a summary, with or without a body. */
  summaryIds: string[];
  business: Business;
  collections: { name: CollectionName; records: Records[CollectionName][] }[];
}

/** Reads, between two transactions, everything but the document bodies. */
function readCheckpoint(store: RecordStore): Promise<Checkpoint> {
  return store.runTransaction(async () => ({
    documentIds: await store.listDocumentIds(),
    summaryIds: (await store.getDocumentIndex()).listItems().map(item => item.id),
    business: await store.getBusiness(),
    collections: await Promise.all(
      CACHED_COLLECTION_NAMES.map(async name => ({ name, records: await store.listRecords(name) })),
    ),
  }));
}

/** The copy stays valid if the painter replaces the logo during the upload. */
async function copyLogo(files: FileService, { logoFileName }: Business): Promise<boolean> {
  const logo = logoFileName === null ? null : getLogoFile(logoFileName);
  if (!logo || !(await files.hasFile(logo))) {
    return false;
  }
  await files.writeFile(LOGO_COPY_FILE, await files.readFile(logo, 'base64'), 'base64');
  return true;
}

async function listMissingKeys(
  store: RecordStore,
  missingDocumentIds: string[],
  business: Business,
  hasLogo: boolean,
): Promise<string[]> {
  const missingKeys = new Set([
    ...(await store.listUnreadableRecords()).map(({ collection, id }) =>
      createRecordKey(collection, id),
    ),
    ...missingDocumentIds.map(id => createRecordKey('documents', id)),
  ]);
  // Allocating a number stores the default Business in place of an unreadable one.
  if (business.updatedAt === EPOCH) {
    missingKeys.add(createRecordKey('business', business.id));
  }
  if (business.logoFileName !== null && !hasLogo) {
    missingKeys.add(createRecordKey('logo', business.logoFileName));
  }
  return [...missingKeys];
}

export async function deleteSnapshotFiles(files: FileService): Promise<void> {
  await files.deleteFile(SNAPSHOT_FILE);
  await files.deleteFile(LOGO_COPY_FILE);
}

/**
 * Writes `SNAPSHOT_FILE` and `LOGO_COPY_FILE` while the painter keeps working. Documents are
 * written until a checkpoint lists no new one, and the other collections come from that last
 * checkpoint, so no counter is behind a number and no record refers to one that is left out.
 */
export async function writeSnapshotFiles(
  { store, files }: StorageDependencies,
  onProgress: (fraction: number) => void,
): Promise<SnapshotManifest> {
  await deleteSnapshotFiles(files);
  const changeCount = await store.getState(CHANGE_COUNT_STATE);
  const encoder = new SnapshotEncoder();
  const writer = new GzipFileWriter(files, SNAPSHOT_FILE);
  const requestedIds = new Set<string>();
  const writtenIds = new Set<string>();

  await writer.writeText(encoder.beginCollection('documents'));
  let checkpoint = await readCheckpoint(store);
  let remainingIds = checkpoint.documentIds;
  while (remainingIds.length > 0) {
    for (const ids of splitIntoChunks(remainingIds, DOCUMENT_CHUNK_SIZE)) {
      await yieldToEventLoop();
      for (const document of await store.findRecords('documents', ids)) {
        await writer.writeText(encoder.encodeRecord(document));
        writtenIds.add(document.id);
      }
      ids.forEach(id => requestedIds.add(id));
      onProgress(Math.min(1, requestedIds.size / checkpoint.documentIds.length));
    }
    checkpoint = await readCheckpoint(store);
    remainingIds = checkpoint.documentIds.filter(id => !requestedIds.has(id));
  }

  const { business, collections, summaryIds } = checkpoint;
  const hasLogo = await copyLogo(files, business);
  for (const { name, records } of collections) {
    await writer.writeText(encoder.beginCollection(name));
    for (const record of records) {
      await writer.writeText(encoder.encodeRecord(record));
    }
  }
  for (const text of encoder.endSnapshot()) {
    await writer.writeText(text);
  }
  await writer.close();

  const missingIds = [...requestedIds, ...summaryIds].filter(id => !writtenIds.has(id));
  const missingKeys = await listMissingKeys(store, missingIds, business, hasLogo);
  return { changeCount, hasLogo, missingKeys };
}
