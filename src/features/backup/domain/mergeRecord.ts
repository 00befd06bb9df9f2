import type { CollectionName, Records } from '../../../shared/domain/collections';
import type { Business } from '../../../shared/domain/entities/business';
import type { Document } from '../../../shared/domain/entities/document';
import { EPOCH, type Entity } from '../../../shared/domain/entities/entity';

export function mergeCounters(
  first: Business,
  second: Business,
): Pick<Business, 'nextQuoteNo' | 'nextInvoiceNo'> {
  return {
    nextQuoteNo: Math.max(first.nextQuoteNo, second.nextQuoteNo),
    nextInvoiceNo: Math.max(first.nextInvoiceNo, second.nextInvoiceNo),
  };
}

/** A number that a customer may have seen is never replaced by one that none has. */
function mergePublication(first: Document, second: Document): Partial<Document> {
  if (first.isNumberPublished === second.isNumberPublished) {
    return {};
  }
  return { isNumberPublished: true, number: (first.isNumberPublished ? first : second).number };
}

/** Fields that change without advancing `updatedAt`. They never go back, whichever record wins. */
const MONOTONIC_FIELD_MERGERS: {
  [Name in CollectionName]?: (
    first: Records[Name],
    second: Records[Name],
  ) => Partial<Records[Name]>;
} = {
  business: mergeCounters,
  documents: mergePublication,
};

/**
 * The newer `updatedAt` wins. A tie goes to the backup, so that all phones converge, except
 * between unedited defaults, where this version of the app keeps its own.
 */
export function shouldKeepLocal(
  local: Pick<Entity, 'updatedAt'>,
  remote: Pick<Entity, 'updatedAt'>,
): boolean {
  return local.updatedAt > remote.updatedAt || remote.updatedAt === EPOCH;
}

export function mergeRecord<Name extends CollectionName>(
  collection: Name,
  local: Records[Name] | undefined,
  remote: Records[Name],
): Records[Name] {
  if (!local) {
    return remote;
  }
  return {
    ...(shouldKeepLocal(local, remote) ? local : remote),
    ...MONOTONIC_FIELD_MERGERS[collection]?.(local, remote),
  };
}
