import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import { createPayment, type PaymentFields } from '../domain/createPayment';
import type { DocumentDependencies } from './DocumentDependencies';

/** Leaves the document itself unchanged, so that a payment never conflicts with an edit. */
export function recordPayment(
  { store, clock, locale }: DocumentDependencies,
  documentId: string,
  fields: PaymentFields,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const { item } = await loadDocumentDetails(store, documentId);
    transaction.saveRecord('payments', createPayment(item, fields, clock.getNow(), locale));
  });
}
