import { z } from 'zod';
import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type CollectionName,
  type Collections,
  type Records,
} from '../../../shared/domain/collections';
import {
  FORMAT_VERSION,
  migrateValue,
  NewerFormatError,
} from '../../../shared/domain/formatVersion';
import { yieldToEventLoop } from './yieldToEventLoop';

const versionSchema = z.object({ formatVersion: z.int().positive() });

const envelopeSchema = versionSchema.extend({
  collections: z.record(z.string(), z.array(z.unknown())),
  termsTexts: z.array(z.unknown()),
  measuredItemLists: z.array(z.unknown()),
});

type Envelope = z.infer<typeof envelopeSchema>;

const packedDocumentSchema = z.looseObject({
  terms: z.array(z.int()),
  sections: z.array(z.looseObject({ measurement: z.looseObject({ items: z.int() }).nullable() })),
});

/** An index that is out of range gives `undefined`, which the document schema then rejects. */
function unpackDocument(value: unknown, envelope: Envelope): unknown {
  const packed = packedDocumentSchema.parse(value);
  return {
    ...packed,
    terms: packed.terms.map(index => envelope.termsTexts[index]),
    sections: packed.sections.map(({ measurement, ...section }) => ({
      ...section,
      measurement: measurement && {
        ...measurement,
        items: envelope.measuredItemLists[measurement.items],
      },
    })),
  };
}

async function decodeCollection<Name extends CollectionName>(
  name: Name,
  envelope: Envelope,
  onRecord: () => void,
): Promise<Records[Name][]> {
  const records = new Map<string, Records[Name]>();
  for (const value of envelope.collections[name] ?? []) {
    const unpacked = name === 'documents' ? unpackDocument(value, envelope) : value;
    const migrated = migrateValue(name, unpacked, envelope.formatVersion);
    const record = COLLECTION_SCHEMAS[name].parse(migrated);
    if (records.has(record.id)) {
      throw new Error(`decodeCollection: id "${record.id}" occurs twice in collection "${name}"`);
    }
    records.set(record.id, record);
    onRecord();
    await yieldToEventLoop();
  }
  return [...records.values()];
}

/** Migrates and validates every record. An absent collection is empty. */
export async function decodeSnapshot(
  snapshot: unknown,
  onProgress?: (fraction: number) => void,
): Promise<Collections> {
  // The version comes first, because a newer format may have another envelope.
  const { formatVersion } = versionSchema.parse(snapshot);
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(formatVersion);
  }
  const envelope = envelopeSchema.parse(snapshot);
  const recordCount = Object.values(envelope.collections).flat().length;
  let decodedCount = 0;
  const reportRecord = (): void => onProgress?.(++decodedCount / recordCount);
  const entries = [];
  for (const name of COLLECTION_NAMES) {
    entries.push([name, await decodeCollection(name, envelope, reportRecord)]);
  }
  return Object.fromEntries(entries);
}
