import type { DocumentDetails } from '../../domain/documentDetails';
import type { RecordStore } from './RecordStore';

export async function loadDocumentDetails(
  store: RecordStore,
  documentId: string,
): Promise<DocumentDetails> {
  const document = await store.getRecord('documents', documentId);
  const index = await store.getDocumentIndex();
  const item = index.findItem(documentId);
  if (!item) {
    throw new Error(`loadDocumentDetails: no summary for documentId "${documentId}"`);
  }
  const { customerId, sourceQuoteId } = document;
  return {
    document,
    item,
    payments: index.listPayments(documentId),
    customer: customerId === null ? null : await store.findRecord('customers', customerId),
    sourceQuote: sourceQuoteId === null ? null : index.findItem(sourceQuoteId),
    convertedInvoice:
      item.convertedInvoiceId === null ? null : index.findItem(item.convertedInvoiceId),
  };
}
