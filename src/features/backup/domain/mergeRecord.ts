import type { CollectionName, Records } from '../../../shared/domain/collections';
import type { Business } from '../../../shared/domain/entities/business';
import { EPOCH } from '../../../shared/domain/entities/entity';

export function mergeCounters(
  first: Business,
  second: Business,
): Pick<Business, 'nextQuoteNo' | 'nextInvoiceNo'> {
  return {
    nextQuoteNo: Math.max(first.nextQuoteNo, second.nextQuoteNo),
    nextInvoiceNo: Math.max(first.nextInvoiceNo, second.nextInvoiceNo),
  };
}

/** Fields that change without advancing `updatedAt`. They only increase, whichever record wins. */
const MONOTONIC_FIELD_MERGERS: {
  [Name in CollectionName]?: (
    first: Records[Name],
    second: Records[Name],
  ) => Partial<Records[Name]>;
} = {
  business: mergeCounters,
  documents: (first, second) => ({
    isNumberPublished: first.isNumberPublished || second.isNumberPublished,
  }),
};

/**
 * The newer `updatedAt` wins. A tie goes to the backup, so that all phones converge, except
 * between unedited defaults, where this version of the app keeps its own.
 */
export function mergeRecord<Name extends CollectionName>(
  collection: Name,
  local: Records[Name] | undefined,
  remote: Records[Name],
): Records[Name] {
  if (!local) {
    return remote;
  }
  const isLocalWinner = local.updatedAt > remote.updatedAt || remote.updatedAt === EPOCH;
  return {
    ...(isLocalWinner ? local : remote),
    ...MONOTONIC_FIELD_MERGERS[collection]?.(local, remote),
  };
}
