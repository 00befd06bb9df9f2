import { allocateUniqueNumber } from './allocateUniqueNumber';
import type { DocumentDependencies } from './DocumentDependencies';

/**
 * Resolves with the document's number. It is not an edit: previewing a draft must not supersede a
 * change made on another phone.
 */
export function renumberDuplicateDraft(
  { store }: DocumentDependencies,
  documentId: string,
): Promise<string> {
  return store.runTransaction(async transaction => {
    const document = await store.getRecord('documents', documentId);
    const number = await allocateUniqueNumber(store, transaction, document);
    if (number !== document.number) {
      transaction.writeRecord('documents', { ...document, number });
    }
    return number;
  });
}
