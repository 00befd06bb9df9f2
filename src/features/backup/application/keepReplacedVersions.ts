import type { Document } from '../../../shared/domain/entities/document';
import { calculateTotals } from '../../../shared/domain/totals';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';
import type { Transaction } from '../../../shared/infrastructure/store/Transaction';
import { findReplacedVersion } from '../domain/replacedVersion';
import type { RestoreSummary } from '../domain/restoreSummary';

function getTotal(document: Document): { amount: number; currency: string } {
  return { amount: calculateTotals(document).total, currency: document.currency };
}

/**
 * Adds to `transaction` a deleted copy of each issued version that the merge discards. Resolves
 * with the replacements that are new to this phone.
 */
export async function keepReplacedVersions(
  store: RecordStore,
  transaction: Transaction,
  localDocuments: readonly Document[],
  remoteDocuments: readonly Document[],
): Promise<RestoreSummary['replacedVersions']> {
  const remoteById = new Map(remoteDocuments.map(document => [document.id, document]));
  const replacedVersions = [];
  for (const local of localDocuments) {
    const replaced = findReplacedVersion(local, remoteById.get(local.id) ?? local);
    if (replaced) {
      const { current, copy, wasLocal } = replaced;
      const isCopyMissing =
        !remoteById.has(copy.id) && !(await store.findRecord('documents', copy.id));
      if (isCopyMissing) {
        transaction.writeRecord('documents', copy);
      }
      if (isCopyMissing || wasLocal) {
        replacedVersions.push({
          number: current.number,
          oldTotal: getTotal(copy),
          newTotal: getTotal(current),
        });
      }
    }
  }
  return replacedVersions;
}
