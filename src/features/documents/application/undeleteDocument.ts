import { UserFacingError } from '../../../shared/domain/errors';
import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import { assertWithinFreeLimit } from './assertWithinFreeLimit';
import type { DocumentDependencies } from './DocumentDependencies';

export function undeleteDocument(
  { store }: DocumentDependencies,
  documentId: string,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const { document, sourceQuote } = await loadDocumentDetails(store, documentId);
    if (!document.deleted) {
      return;
    }
    if (sourceQuote?.convertedInvoiceId) {
      throw new UserFacingError(
        `undeleteDocument: quote "${sourceQuote.id}" has live invoice "${sourceQuote.convertedInvoiceId}"`,
        `${sourceQuote.number} already has another invoice. Delete that one to bring this one back.`,
      );
    }
    await assertWithinFreeLimit(store);
    transaction.saveRecord('documents', { ...document, deleted: false });
  });
}
