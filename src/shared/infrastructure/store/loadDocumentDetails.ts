import type { DocumentListItem } from '../../domain/documentStatus';
import type { Customer } from '../../domain/entities/customer';
import type { Document } from '../../domain/entities/document';
import type { Payment } from '../../domain/entities/payment';
import type { RecordStore } from './RecordStore';

export interface DocumentDetails {
  document: Document;
  /** Holds the derived status, the customer name to show and the balance. */
  item: DocumentListItem;
  /** Live payments, oldest first; an invoice's include its source quote's. */
  payments: Payment[];
  customer: Customer | null;
  sourceQuote: DocumentListItem | null;
  convertedInvoice: DocumentListItem | null;
}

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
