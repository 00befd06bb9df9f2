import type { DocumentIndex } from '../../../shared/domain/DocumentIndex';
import type { RestoreSummary } from './restoreSummary';

/** The collisions among live documents that only the painter can resolve. */
export function findCollisions(
  index: DocumentIndex,
  repeatedPaymentDocumentIds: ReadonlySet<string>,
): Pick<RestoreSummary, 'duplicateNumbers' | 'quotesConvertedTwice' | 'paymentConflictNumbers'> {
  const seenNumbers = new Set<string>();
  const duplicateNumbers = new Set<string>();
  const quotesConvertedTwice = [];
  const paymentConflictNumbers = new Set<string>();
  for (const { id, number, deleted, status, balanceDue } of index.listItems()) {
    // A converted quote's balance is its invoice's.
    const isOverpaid = balanceDue < 0 && !deleted && status !== 'converted';
    if (isOverpaid || repeatedPaymentDocumentIds.has(id)) {
      paymentConflictNumbers.add(number);
    }
    if (!deleted) {
      (seenNumbers.has(number) ? duplicateNumbers : seenNumbers).add(number);
    }
    const invoiceNumbers = index.listLiveInvoices(id).map(invoice => invoice.number);
    if (invoiceNumbers.length > 1) {
      quotesConvertedTwice.push({ quoteNumber: number, invoiceNumbers });
    }
  }
  return {
    duplicateNumbers: [...duplicateNumbers].sort(),
    quotesConvertedTwice,
    paymentConflictNumbers: [...paymentConflictNumbers].sort(),
  };
}
