import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import { createPayment, type PaymentFields } from '../domain/createPayment';
import { assertActionAllowed } from '../domain/documentActions';
import type { DocumentDependencies } from './DocumentDependencies';

/** Records the invoice's remaining balance as a payment. */
export function markPaid(
  { store, clock, locale }: DocumentDependencies,
  invoiceId: string,
  fields: Omit<PaymentFields, 'amount'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const { item } = await loadDocumentDetails(store, invoiceId);
    assertActionAllowed('markPaid', item);
    const remainder = { ...fields, amount: item.balanceDue };
    transaction.saveRecord('payments', createPayment(item, remainder, clock.getNow(), locale));
  });
}
