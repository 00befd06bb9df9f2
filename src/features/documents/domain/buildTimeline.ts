import { toCalendarDate, type CalendarDate } from '../../../shared/domain/calendarDate';
import type { DocumentDetails } from '../../../shared/domain/documentDetails';
import {
  describeLateness,
  getDocumentTitle,
  isAwaitingAnswer,
  isAwaitingPayment,
  isExpired,
  isOverdue,
  type DocumentListItem,
} from '../../../shared/domain/documentStatus';
import { PAYMENT_METHOD_LABELS, type Payment } from '../../../shared/domain/entities/payment';
import { formatMoney } from '../../../shared/domain/money';
import { compareStrings } from '../../../shared/domain/ordering';

export interface TimelineEvent {
  label: string;
  date: CalendarDate;
  kind: 'done' | 'declined' | 'upcoming' | 'late';
}

interface PastEvent extends TimelineEvent {
  /** Orders the events of one date. */
  recordedAt: string;
}

function createEvents(
  label: string,
  recordedAt: string | null | undefined,
  kind: TimelineEvent['kind'] = 'done',
): PastEvent[] {
  return recordedAt ? [{ label, kind, recordedAt, date: toCalendarDate(recordedAt) }] : [];
}

export function getPaymentTitle(payment: Payment, item: DocumentListItem): string {
  const isOnQuote = item.type === 'quote' || payment.documentId !== item.id;
  return isOnQuote ? 'Deposit' : 'Payment';
}

function createPaymentEvent(payment: Payment, item: DocumentListItem, locale: string): PastEvent {
  const amount = formatMoney(payment.amount, item.currency, locale);
  const method =
    payment.method === 'other' ? '' : ` by ${PAYMENT_METHOD_LABELS[payment.method].toLowerCase()}`;
  return {
    label: `${getPaymentTitle(payment, item)} of ${amount}${method}`,
    kind: 'done',
    date: payment.date,
    recordedAt: payment.createdAt,
  };
}

function createDeadlineEvents(item: DocumentListItem, today: CalendarDate): TimelineEvent[] {
  if (item.dueDate !== null && isAwaitingPayment(item)) {
    return isOverdue(item, today)
      ? [
          {
            label: `Due, now ${describeLateness(item.dueDate, today)}`,
            date: item.dueDate,
            kind: 'late',
          },
        ]
      : [{ label: 'Due', date: item.dueDate, kind: 'upcoming' }];
  }
  if (item.validUntil !== null && isAwaitingAnswer(item)) {
    return isExpired(item, today)
      ? [{ label: 'Expired', date: item.validUntil, kind: 'late' }]
      : [{ label: 'Valid until', date: item.validUntil, kind: 'upcoming' }];
  }
  return [];
}

/** What has happened to the document, oldest first, followed by its open deadline. */
export function buildTimeline(
  { document, item, payments, sourceQuote, convertedInvoice }: DocumentDetails,
  today: CalendarDate,
  locale: string,
): TimelineEvent[] {
  const origin = sourceQuote
    ? `Made from ${getDocumentTitle(sourceQuote).toLowerCase()} ${sourceQuote.number}`
    : 'Created';
  const pastEvents = [
    ...createEvents(origin, document.createdAt),
    ...createEvents('Sent', document.sentAt),
    ...createEvents('Revised', document.revisedAt),
    ...createEvents('Accepted', document.acceptedAt),
    ...createEvents('Declined', document.declinedAt, 'declined'),
    ...payments.map(payment => createPaymentEvent(payment, item, locale)),
    ...createEvents(`Converted to ${convertedInvoice?.number}`, convertedInvoice?.createdAt),
  ].sort(
    (left, right) =>
      compareStrings(left.date, right.date) || compareStrings(left.recordedAt, right.recordedAt),
  );
  return [...pastEvents, ...createDeadlineEvents(item, today)];
}
