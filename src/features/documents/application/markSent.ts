import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import { findMissingContent } from '../domain/contentRules';
import { assertActionAllowed } from '../domain/documentActions';
import { createCustomerSnapshot } from '../domain/reviseDocument';
import { allocateUniqueNumber } from './allocateUniqueNumber';
import { assertNoContentErrors } from './assertNoContentErrors';
import type { DocumentDependencies } from './DocumentDependencies';

export function markSent(
  { store, clock }: DocumentDependencies,
  documentId: string,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const { document, item, customer } = await loadDocumentDetails(store, documentId);
    assertActionAllowed('markSent', item);
    assertNoContentErrors(findMissingContent(document));
    transaction.saveRecord('documents', {
      ...document,
      number: await allocateUniqueNumber(store, transaction, document),
      status: 'sent',
      sentAt: clock.getNow().toISOString(),
      customerSnapshot: createCustomerSnapshot(customer),
      isNumberPublished: true,
    });
  });
}
