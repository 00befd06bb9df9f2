import type { DocumentListItem } from './documentStatus';
import type { Customer } from './entities/customer';
import type { Document } from './entities/document';
import type { Payment } from './entities/payment';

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
