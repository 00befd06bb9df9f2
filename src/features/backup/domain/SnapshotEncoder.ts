import type { CollectionName, Records } from '../../../shared/domain/collections';
import type { Document } from '../../../shared/domain/entities/document';
import { FORMAT_VERSION } from '../../../shared/domain/formatVersion';

/** Holds each distinct value once, as JSON. */
class ValueTable {
  private readonly indexByJson = new Map<string, number>();

  /** Returns the index of `value`. */
  addValue(value: unknown): number {
    const json = JSON.stringify(value);
    const index = this.indexByJson.get(json) ?? this.indexByJson.size;
    this.indexByJson.set(json, index);
    return index;
  }

  *encodeValues(): Generator<string> {
    for (const [json, index] of this.indexByJson) {
      yield index === 0 ? json : `,${json}`;
    }
  }
}

/**
 * Produces a snapshot's JSON piece by piece, so that the whole text is never in memory.
 * Concatenate the results in the order of the calls. docs/data-formats.md describes the format.
 */
export class SnapshotEncoder {
  private readonly termsTexts = new ValueTable();
  private readonly itemTemplates = new ValueTable();
  private isCollectionEmpty = true;
  private hasCollection = false;

  /** Ends the previous collection. The first call also begins the snapshot. */
  beginCollection(name: CollectionName): string {
    const prefix = this.hasCollection ? '],' : `{"formatVersion":${FORMAT_VERSION},"collections":{`;
    this.hasCollection = true;
    this.isCollectionEmpty = true;
    return `${prefix}"${name}":[`;
  }

  encodeRecord(record: Records[CollectionName]): string {
    const separator = this.isCollectionEmpty ? '' : ',';
    this.isCollectionEmpty = false;
    return separator + JSON.stringify('terms' in record ? this.packDocument(record) : record);
  }

  *endSnapshot(): Generator<string> {
    yield ']},"termsTexts":[';
    yield* this.termsTexts.encodeValues();
    yield '],"itemTemplates":[';
    yield* this.itemTemplates.encodeValues();
    yield ']}';
  }

  /** The inverse of `unpackDocument` in decodeSnapshot.ts. */
  private packDocument(document: Document): object {
    return {
      ...document,
      terms: document.terms.map(terms => this.termsTexts.addValue(terms)),
      lineItems: document.lineItems.map(
        ({ id, sectionId, measuredItemId, quantity, ...template }) => [
          this.itemTemplates.addValue(template),
          id,
          sectionId,
          measuredItemId,
          quantity,
        ],
      ),
      sections: document.sections.map(({ measurement, ...section }) => ({
        ...section,
        measurement: measurement && {
          ...measurement,
          items: measurement.items.map(({ id, ...template }) => [
            this.itemTemplates.addValue(template),
            id,
          ]),
        },
      })),
    };
  }
}
