import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import { assertActionAllowed } from '../domain/documentActions';
import type { DocumentDependencies } from './DocumentDependencies';

export function recordAnswer(
  { store, clock }: DocumentDependencies,
  quoteId: string,
  answer: 'accepted' | 'declined',
): Promise<void> {
  return store.runTransaction(async transaction => {
    const { document, item } = await loadDocumentDetails(store, quoteId);
    assertActionAllowed('recordAnswer', item);
    const answeredAt = clock.getNow().toISOString();
    transaction.saveRecord('documents', {
      ...document,
      status: answer,
      acceptedAt: answer === 'accepted' ? answeredAt : null,
      declinedAt: answer === 'declined' ? answeredAt : null,
    });
  });
}
