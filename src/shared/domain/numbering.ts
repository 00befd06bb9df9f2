import type { Business } from './entities/business';
import type { DocumentType } from './entities/document';

export function formatDocumentNumber(prefix: string, counter: number): string {
  return `${prefix}${String(counter).padStart(4, '0')}`;
}

/** Removes the counter's leading zeros: "INV-0027" becomes "INV-27". */
export function removeNumberPadding(number: string): string {
  return number.replace(/(^|\D)0+(?=\d+$)/, '$1');
}

/** Returns the next free number, and the business with its counter moved past that number. */
export function allocateNumber(
  business: Business,
  type: DocumentType,
  isNumberTaken: (number: string) => boolean,
): { number: string; business: Business } {
  const prefix = type === 'quote' ? business.numberPrefixQuote : business.numberPrefixInvoice;
  const counterField = type === 'quote' ? 'nextQuoteNo' : 'nextInvoiceNo';
  let counter = business[counterField];
  while (isNumberTaken(formatDocumentNumber(prefix, counter))) {
    counter += 1;
  }
  return {
    number: formatDocumentNumber(prefix, counter),
    business: { ...business, [counterField]: counter + 1 },
  };
}
