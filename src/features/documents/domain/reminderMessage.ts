import { formatDate, type CalendarDate } from '../../../shared/domain/calendarDate';
import {
  getDocumentTitle,
  isExpired,
  isOverdue,
  type DocumentListItem,
} from '../../../shared/domain/documentStatus';
import { formatMoney } from '../../../shared/domain/money';

function describeInvoice(item: DocumentListItem, today: CalendarDate, locale: string): string[] {
  const { number, currency, amountPaid, balanceDue } = item;
  const dueDate = formatDate(item.dueDate ?? item.issueDate, locale);
  const balance = formatMoney(balanceDue, currency, locale);
  return [
    `This is a friendly reminder that invoice ${number} ${isOverdue(item, today) ? 'was' : 'is'} due on ${dueDate}.`,
    amountPaid > 0
      ? `Thank you for the ${formatMoney(amountPaid, currency, locale)} paid so far. The remaining balance is ${balance}.`
      : `The balance is ${balance}.`,
    "A copy is attached. If you've already sent payment, please ignore this message.",
  ];
}

function describeQuote(item: DocumentListItem, today: CalendarDate, locale: string): string[] {
  const title = getDocumentTitle(item).toLowerCase();
  const total = formatMoney(item.total, item.currency, locale);
  return [
    `I'm following up on ${title} ${item.number} for ${total}.`,
    item.validUntil !== null && !isExpired(item, today)
      ? `A copy is attached, and it's valid until ${formatDate(item.validUntil, locale)}.`
      : 'A copy is attached.',
    "Let me know if you have any questions or if you'd like to go ahead.",
  ];
}

/** The message that accompanies the PDF of an unpaid invoice or an unanswered quote. */
export function createReminderMessage(
  item: DocumentListItem,
  businessName: string,
  today: CalendarDate,
  locale: string,
): string {
  const describeDocument = item.type === 'invoice' ? describeInvoice : describeQuote;
  return [
    item.customerName ? `Hello ${item.customerName},` : 'Hello,',
    describeDocument(item, today, locale).join(' '),
    `Thank you,\n${businessName}`,
  ].join('\n\n');
}
