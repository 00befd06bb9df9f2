import { dequal } from 'dequal';
import type { Customer } from '../../../shared/domain/entities/customer';
import type { Document, DocumentContent } from '../../../shared/domain/entities/document';
import { copyContent } from './createDocument';

export function createCustomerSnapshot(customer: Customer | null): Document['customerSnapshot'] {
  return customer && { name: customer.name, billingAddress: customer.billingAddress };
}

/** Whether `customer` is the issued document's own, with another name or address than it prints. */
export function isSnapshotOutdated(document: Document, customer: Customer | null): boolean {
  return (
    document.customerSnapshot !== null &&
    customer?.id === document.customerId &&
    !dequal(document.customerSnapshot, createCustomerSnapshot(customer))
  );
}

/**
 * Applies an edit. `customer` is the record of `content.customerId`. An issued document takes that
 * customer's current name and address, which is a revision even when `content` is unchanged.
 */
export function reviseDocument(
  document: Document,
  content: DocumentContent,
  customer: Customer | null,
  now: Date,
): Document {
  const isOutdated = isSnapshotOutdated(document, customer);
  if (!isOutdated && dequal(copyContent(document), content)) {
    return document;
  }
  if (document.status === 'draft') {
    return { ...document, ...content, revisedAt: document.revisedAt && now.toISOString() };
  }
  const needsSnapshot = isOutdated || content.customerId !== document.customerId;
  return {
    ...document,
    ...content,
    customerSnapshot: needsSnapshot ? createCustomerSnapshot(customer) : document.customerSnapshot,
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
