import type { DocumentDependencies } from './DocumentDependencies';

/** Moves the document to Recently deleted. Its number and payments stay. */
export function deleteDocument({ store }: DocumentDependencies, documentId: string): Promise<void> {
  return store.runTransaction(async transaction => {
    const document = await store.getRecord('documents', documentId);
    transaction.saveRecord('documents', { ...document, deleted: true });
  });
}
