import { z } from 'zod';
import { countDaysBetween, formatRecentDate, type CalendarDate } from './calendarDate';
import { documentSummarySchema } from './documentSummary';
import type { Document } from './entities/document';
import { formatCount } from './text';

/** A summary with everything that follows from its payments, invoices and customer. */
export const documentListItemSchema = documentSummarySchema.extend({
  status: z.enum([...documentSummarySchema.shape.status.options, 'converted', 'paid']),
  customerName: z.string().nullable(),
  amountPaid: z.number(),
  /** Negative when two phones recorded more than the total between them. */
  balanceDue: z.number(),
  convertedInvoiceId: z.string().nullable(),
  searchText: z.string(),
});

export type DocumentListItem = z.infer<typeof documentListItemSchema>;
export type DocumentStatus = DocumentListItem['status'];
export type DisplayStatus = DocumentStatus | 'overdue';

export const STATUS_LABELS: Record<DisplayStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  declined: 'Declined',
  converted: 'Converted',
  paid: 'Paid',
  overdue: 'Overdue',
};

export function isAwaitingPayment(item: DocumentListItem): boolean {
  return item.type === 'invoice' && item.status === 'sent';
}

export function isAwaitingAnswer(item: DocumentListItem): boolean {
  return item.type === 'quote' && item.status === 'sent';
}

export function isOverdue(item: DocumentListItem, today: CalendarDate): boolean {
  return isAwaitingPayment(item) && item.dueDate !== null && item.dueDate < today;
}

/** An expired quote can still be accepted. */
export function isExpired(item: DocumentListItem, today: CalendarDate): boolean {
  const isOpen = item.status === 'draft' || item.status === 'sent';
  return isOpen && item.validUntil !== null && item.validUntil < today;
}

export function getDisplayStatus(item: DocumentListItem, today: CalendarDate): DisplayStatus {
  return isOverdue(item, today) ? 'overdue' : item.status;
}

export function getDocumentTitle(document: Pick<Document, 'type' | 'isEstimate'>): string {
  if (document.type === 'invoice') {
    return 'Invoice';
  }
  return document.isEstimate ? 'Estimate' : 'Quote';
}

export function describeLateness(dueDate: CalendarDate, today: CalendarDate): string {
  return `${formatCount(countDaysBetween(dueDate, today), 'day')} late`;
}

/** The date that matters most in the document's status: "Jan 10", "Due Jan 20", "6 days late". */
export function describeDocumentDate(
  item: DocumentListItem,
  today: CalendarDate,
  locale: string,
): string {
  if (item.dueDate !== null && isAwaitingPayment(item)) {
    return isOverdue(item, today)
      ? describeLateness(item.dueDate, today)
      : `Due ${formatRecentDate(item.dueDate, today, locale)}`;
  }
  if (item.validUntil !== null && isExpired(item, today)) {
    return `Expired ${formatRecentDate(item.validUntil, today, locale)}`;
  }
  return formatRecentDate(item.issueDate, today, locale);
}
