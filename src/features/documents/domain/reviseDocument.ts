import { dequal } from 'dequal';
import type { Customer } from '../../../shared/domain/entities/customer';
import type { Document, DocumentContent } from '../../../shared/domain/entities/document';
import { copyContent } from './createDocument';

export function createCustomerSnapshot(customer: Customer | null): Document['customerSnapshot'] {
  return customer && { name: customer.name, billingAddress: customer.billingAddress };
}

/** Applies an edit. `customer` is the record of `content.customerId`. */
export function reviseDocument(
  document: Document,
  content: DocumentContent,
  customer: Customer | null,
  now: Date,
): Document {
  if (dequal(copyContent(document), content)) {
    return document;
  }
  if (document.status === 'draft') {
    return { ...document, ...content, revisedAt: document.revisedAt && now.toISOString() };
  }
  const hasSameCustomer = content.customerId === document.customerId;
  return {
    ...document,
    ...content,
    customerSnapshot: hasSameCustomer
      ? document.customerSnapshot
      : createCustomerSnapshot(customer),
    revisedAt: now.toISOString(),
  };
}

export function revertToDraft(document: Document): Document {
  return {
    ...document,
    status: 'draft',
    customerSnapshot: null,
    sentAt: null,
    acceptedAt: null,
    declinedAt: null,
  };
}
