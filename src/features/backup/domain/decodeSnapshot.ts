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
  itemTemplates: z.array(z.custom<object>()),
});

type Envelope = z.infer<typeof envelopeSchema>;

// The tuples' elements are validated afterwards, as fields of the document.
const tuplesSchema = z.array(
  z.custom<[templateIndex: number, ...fields: unknown[]]>(Array.isArray),
);

const packedDocumentSchema = z.looseObject({
  terms: z.array(z.int()),
  lineItems: tuplesSchema,
  sections: z.array(
    z.looseObject({ measurement: z.looseObject({ items: tuplesSchema }).nullable() }),
  ),
});

/** An index that is out of range leaves fields undefined, which the document schema rejects. */
function unpackDocument(value: unknown, { termsTexts, itemTemplates }: Envelope): unknown {
  const packed = packedDocumentSchema.parse(value);
  return {
    ...packed,
    terms: packed.terms.map(index => termsTexts[index]),
    lineItems: packed.lineItems.map(([index, id, sectionId, measuredItemId, quantity]) => ({
      ...itemTemplates[index],
      id,
      sectionId,
      measuredItemId,
      quantity,
    })),
    sections: packed.sections.map(({ measurement, ...section }) => ({
      ...section,
      measurement: measurement && {
        ...measurement,
        items: measurement.items.map(([index, id]) => ({ ...itemTemplates[index], id })),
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
