import type { DocumentDependencies } from './DocumentDependencies';

/**
 * Records that the document's PDF is leaving the app, so that a restore does not renumber it.
 * It is not an edit: sharing a draft must not supersede a change made on another phone.
 */
export function markNumberPublished(
  { store }: DocumentDependencies,
  documentId: string,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const document = await store.getRecord('documents', documentId);
    if (!document.isNumberPublished) {
      transaction.writeRecord('documents', { ...document, isNumberPublished: true });
    }
  });
}
