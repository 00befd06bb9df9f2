import type { CalendarDate } from './calendarDate';
import { isAwaitingPayment, isOverdue, type DocumentListItem } from './documentStatus';
import { sumAmounts } from './money';

export interface Receivable {
  currency: string;
  owed: number;
  overdue: number;
}

function sumBalances(invoices: DocumentListItem[]): number {
  return sumAmounts(invoices.map(invoice => invoice.balanceDue));
}

/** The balances of live sent invoices, one entry per currency in which money is owed. */
export function calculateReceivables(
  items: readonly DocumentListItem[],
  today: CalendarDate,
): Receivable[] {
  const openInvoices = items.filter(item => !item.deleted && isAwaitingPayment(item));
  const currencies = new Set(openInvoices.map(invoice => invoice.currency));
  return [...currencies].map(currency => {
    const invoices = openInvoices.filter(invoice => invoice.currency === currency);
    return {
      currency,
      owed: sumBalances(invoices),
      overdue: sumBalances(invoices.filter(invoice => isOverdue(invoice, today))),
    };
  });
}
