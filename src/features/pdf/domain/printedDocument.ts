import { formatDate, toCalendarDate } from '../../../shared/domain/calendarDate';
import type { DocumentDetails } from '../../../shared/domain/documentDetails';
import { getDocumentTitle } from '../../../shared/domain/documentStatus';
import type { Business } from '../../../shared/domain/entities/business';
import type { PaperSize } from '../../../shared/domain/paper';
import { createPdfFileName } from './pdfFileName';
import {
  createHeadlineAmount,
  listPaymentRows,
  listTotalRows,
  type AmountRow,
} from './printedTotals';
import { createPrintedWork, type PrintedWork } from './printedWork';

/** All that a PDF shows, as plain text. Equal values make equal PDFs, so it serves as a cache key. */
export interface PrintedDocument {
  fileName: string;
  /** "Quote Q-0042 from True Line Painting". */
  subject: string;
  paperSize: PaperSize;
  logoFileName: string | null;
  businessName: string;
  businessLines: string[];
  title: string;
  number: string;
  /** The dates and the source quote. */
  referenceLines: string[];
  customer: { label: string; name: string; billingAddress: string };
  serviceAddress: string;
  headlineAmount: AmountRow;
  isPaid: boolean;
  work: PrintedWork;
  totalRows: AmountRow[];
  paymentRows: AmountRow[];
  paymentInstructions: string;
  notes: string;
  terms: { title: string; body: string }[];
  hasSignatureLine: boolean;
}

function listBusinessLines(business: Business): string[] {
  const { addressLines, phone, email, licenseLine, taxId } = business;
  const contactLine = [phone, email].filter(Boolean).join(' · ');
  // "ABN 51 824 753 556" names its own kind; "GB123456789" needs a label.
  const taxIdLine = taxId === '' || /^[a-z]{3,}[ :/.#]/i.test(taxId) ? taxId : `Tax ID ${taxId}`;
  return [...addressLines, contactLine, licenseLine, taxIdLine].filter(Boolean);
}

function listReferenceLines({ document, sourceQuote }: DocumentDetails, locale: string): string[] {
  const { issueDate, revisedAt, dueDate, validUntil } = document;
  return [
    `Issued ${formatDate(issueDate, locale)}`,
    revisedAt && `Revised ${formatDate(toCalendarDate(revisedAt), locale)}`,
    dueDate && `Due ${formatDate(dueDate, locale)}`,
    validUntil && `Valid until ${formatDate(validUntil, locale)}`,
    sourceQuote && `From ${getDocumentTitle(sourceQuote).toLowerCase()} ${sourceQuote.number}`,
  ].filter(line => line !== null);
}

export function createPrintedDocument(
  details: DocumentDetails,
  business: Business,
  locale: string,
): PrintedDocument {
  const { document, item, payments } = details;
  const isInvoice = document.type === 'invoice';
  const defaultTitle = getDocumentTitle(document);
  const title = (isInvoice && business.invoiceTitle) || defaultTitle;
  const { name = '', billingAddress = '' } = document.customerSnapshot ?? details.customer ?? {};
  return {
    fileName: createPdfFileName(defaultTitle, document.number, name),
    subject: `${title} ${document.number} from ${business.name}`,
    paperSize: business.paperSize,
    logoFileName: business.logoFileName,
    businessName: business.name,
    businessLines: listBusinessLines(business),
    title,
    number: document.number,
    referenceLines: listReferenceLines(details, locale),
    customer: { label: isInvoice ? 'Bill to' : 'Prepared for', name, billingAddress },
    serviceAddress: document.serviceAddress,
    headlineAmount: createHeadlineAmount(item, locale),
    isPaid: item.status === 'paid',
    work: createPrintedWork(document, locale),
    totalRows: listTotalRows(document, item, locale),
    paymentRows: listPaymentRows(payments, document.currency, locale),
    paymentInstructions: business.paymentInstructions,
    notes: document.notes,
    terms: document.terms,
    hasSignatureLine: !isInvoice,
  };
}
