import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import { assertActionAllowed } from '../domain/documentActions';
import type { DocumentDependencies } from './DocumentDependencies';

/** Returns an accepted or declined quote to sent. A recorded deposit stays. */
export function undoAnswer({ store }: DocumentDependencies, quoteId: string): Promise<void> {
  return store.runTransaction(async transaction => {
    const { document, item } = await loadDocumentDetails(store, quoteId);
    assertActionAllowed('undoAnswer', item);
    transaction.saveRecord('documents', {
      ...document,
      status: 'sent',
      acceptedAt: null,
      declinedAt: null,
    });
  });
}
