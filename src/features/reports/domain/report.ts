import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import type { Payment } from '../../../shared/domain/entities/payment';
import { sumAmounts } from '../../../shared/domain/money';
import { compareStrings } from '../../../shared/domain/ordering';
import { isInPeriod, type ReportPeriod } from './reportPeriod';

/** ISO 4217's code for "no currency": that of a payment whose document cannot be read. */
export const UNKNOWN_CURRENCY = 'XXX';

/** Every document summary, by id and newest first, and every payment. Both include deleted ones. */
export interface Ledger {
  itemsById: ReadonlyMap<string, DocumentListItem>;
  payments: readonly Payment[];
}

export interface ReportInvoice extends DocumentListItem {
  quoteNumber: string | null;
}

export interface ReportPayment extends Payment {
  currency: string;
  /** The document that the payment was recorded on. */
  item: DocumentListItem | null;
  /** For a deposit on a quote, the invoice that it counts towards. */
  invoiceNumber: string | null;
}

export interface CurrencyTotals {
  currency: string;
  invoiceCount: number;
  /** Includes `tax`. */
  invoiced: number;
  tax: number;
  paymentCount: number;
  collected: number;
}

export interface Report {
  period: ReportPeriod;
  /** Live sent and paid invoices, by issue date. */
  invoices: ReportInvoice[];
  /** Live payments by date, those of deleted documents too: the money was still received. */
  payments: ReportPayment[];
  totals: CurrencyTotals[];
}

function findNumber({ itemsById }: Ledger, documentId: string | null): string | null {
  return documentId === null ? null : (itemsById.get(documentId)?.number ?? null);
}

function listInvoices(ledger: Ledger, period: ReportPeriod): ReportInvoice[] {
  return [...ledger.itemsById.values()]
    .filter(item => item.type === 'invoice' && item.status !== 'draft' && !item.deleted)
    .filter(item => isInPeriod(item.issueDate, period))
    .map(item => ({ ...item, quoteNumber: findNumber(ledger, item.sourceQuoteId) }))
    .reverse();
}

function describePayment(ledger: Ledger, payment: Payment): ReportPayment {
  const item = ledger.itemsById.get(payment.documentId) ?? null;
  const invoiceId = item?.type === 'quote' ? item.convertedInvoiceId : payment.documentId;
  return {
    ...payment,
    item,
    currency: item?.currency ?? UNKNOWN_CURRENCY,
    invoiceNumber: findNumber(ledger, invoiceId),
  };
}

function listPayments(ledger: Ledger, period: ReportPeriod): ReportPayment[] {
  return ledger.payments
    .filter(payment => !payment.deleted && isInPeriod(payment.date, period))
    .sort(
      (left, right) =>
        compareStrings(left.date, right.date) || compareStrings(left.createdAt, right.createdAt),
    )
    .map(payment => describePayment(ledger, payment));
}

function calculateCurrencyTotals(
  currency: string,
  allInvoices: ReportInvoice[],
  allPayments: ReportPayment[],
): CurrencyTotals {
  const invoices = allInvoices.filter(invoice => invoice.currency === currency);
  const payments = allPayments.filter(payment => payment.currency === currency);
  return {
    currency,
    invoiceCount: invoices.length,
    invoiced: sumAmounts(invoices.map(invoice => invoice.total)),
    tax: sumAmounts(invoices.map(invoice => invoice.tax)),
    paymentCount: payments.length,
    collected: sumAmounts(payments.map(payment => payment.amount)),
  };
}

/** The currency with the most invoices comes first in `totals`. */
export function createReport(ledger: Ledger, period: ReportPeriod): Report {
  const invoices = listInvoices(ledger, period);
  const payments = listPayments(ledger, period);
  const currencies = new Set([...invoices, ...payments].map(({ currency }) => currency));
  const totals = [...currencies]
    .map(currency => calculateCurrencyTotals(currency, invoices, payments))
    .sort((left, right) => right.invoiceCount - left.invoiceCount);
  return { period, invoices, payments, totals };
}
