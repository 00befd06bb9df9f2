import type { DocumentListItem, DocumentStatus } from './documentStatus';
import type { DocumentSummary } from './documentSummary';
import type { Customer } from './entities/customer';
import type { Payment } from './entities/payment';
import { GroupIndex } from './GroupIndex';
import { subtractAmount, sumAmounts } from './money';
import { removeNumberPadding } from './numbering';
import { compareStrings, mergeSorted } from './ordering';
import { normalizeSearchText } from './text';

type Dated = Pick<DocumentSummary, 'id' | 'createdAt'>;

function compareCreation(left: Dated, right: Dated): number {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}

function compareNewestFirst(left: DocumentListItem, right: DocumentListItem): number {
  return compareStrings(right.issueDate, left.issueDate) || compareCreation(right, left);
}

function comparePayments(left: Payment, right: Payment): number {
  return compareStrings(left.date, right.date) || compareCreation(left, right);
}

function deriveStatus(
  summary: DocumentSummary,
  balanceDue: number,
  isConverted: boolean,
): DocumentStatus {
  if (isConverted) {
    return 'converted';
  }
  const isPaid = summary.type === 'invoice' && summary.status === 'sent' && balanceDue <= 0;
  return isPaid ? 'paid' : summary.status;
}

/**
 * Answers questions that span documents without reading a document body. Converted and paid are
 * derived here and never stored, so no edit, deletion or merge can leave them inconsistent.
 */
export class DocumentIndex {
  private readonly summaries = new Map<string, DocumentSummary>();
  private readonly payments = new Map<string, Payment>();
  private readonly customerNames = new Map<string, string>();
  private readonly byNumber = new GroupIndex<DocumentSummary>(summary => summary.number);
  private readonly byCustomer = new GroupIndex<DocumentSummary>(summary => summary.customerId);
  private readonly bySourceQuote = new GroupIndex<DocumentSummary>(
    summary => summary.sourceQuoteId,
  );
  private readonly livePaymentsByDocument = new GroupIndex<Payment>(payment =>
    payment.deleted ? null : payment.documentId,
  );
  private readonly staleIds = new Set<string>();
  private sortedItems: readonly DocumentListItem[] = [];
  private liveCount = 0;

  setSummary(summary: DocumentSummary): void {
    const previous = this.summaries.get(summary.id);
    this.summaries.set(summary.id, summary);
    this.byNumber.replaceMember(previous, summary);
    this.byCustomer.replaceMember(previous, summary);
    this.bySourceQuote.replaceMember(previous, summary);
    this.liveCount += (summary.deleted ? 0 : 1) - (previous && !previous.deleted ? 1 : 0);
    this.invalidateJob(summary.id);
  }

  setPayment(payment: Payment): void {
    this.livePaymentsByDocument.replaceMember(this.payments.get(payment.id), payment);
    this.payments.set(payment.id, payment);
    this.invalidateJob(payment.documentId);
  }

  setCustomer(customer: Customer): void {
    this.customerNames.set(customer.id, customer.name);
    this.byCustomer.getGroup(customer.id).forEach(({ id }) => this.staleIds.add(id));
  }

  countLiveDocuments(): number {
    return this.liveCount;
  }

  /** Deleted documents keep their numbers. */
  isNumberTaken(number: string): boolean {
    return this.byNumber.getGroup(number).length > 0;
  }

  findSummary(documentId: string): DocumentSummary | null {
    return this.summaries.get(documentId) ?? null;
  }

  findItem(documentId: string): DocumentListItem | null {
    const summary = this.summaries.get(documentId);
    return summary ? this.createItem(summary) : null;
  }

  /** Every document, deleted ones too, newest first. An unchanged item keeps its identity. */
  listItems(): readonly DocumentListItem[] {
    if (this.staleIds.size > 0) {
      const unchanged = this.sortedItems.filter(item => !this.staleIds.has(item.id));
      const changed = [...this.staleIds].flatMap(id => this.findItem(id) ?? []);
      this.sortedItems = mergeSorted(
        unchanged,
        changed.sort(compareNewestFirst),
        compareNewestFirst,
      );
      this.staleIds.clear();
    }
    return this.sortedItems;
  }

  /** A customer's documents, deleted ones too, newest first. */
  listCustomerItems(customerId: string): DocumentListItem[] {
    const items = this.byCustomer.getGroup(customerId).map(summary => this.createItem(summary));
    return items.sort(compareNewestFirst);
  }

  /** The live invoices made from a quote, earliest first. Two phones can each make one. */
  listLiveInvoices(quoteId: string): DocumentSummary[] {
    const invoices = this.bySourceQuote.getGroup(quoteId).filter(invoice => !invoice.deleted);
    return invoices.sort(compareCreation);
  }

  /** A document's live payments, oldest first. A quote's earliest invoice includes the quote's. */
  listPayments(documentId: string): Payment[] {
    const quoteId = this.findCreditedQuoteId(documentId);
    const deposits = quoteId === null ? [] : this.listPayments(quoteId);
    const payments = [documentId, ...this.listDeletedInvoiceIds(documentId)].flatMap(id =>
      this.livePaymentsByDocument.getGroup(id),
    );
    return [...deposits, ...payments].sort(comparePayments);
  }

  /** Money paid on a deleted invoice counts towards its quote, so that it is not billed again. */
  private listDeletedInvoiceIds(quoteId: string): string[] {
    const currency = this.summaries.get(quoteId)?.currency;
    return this.bySourceQuote
      .getGroup(quoteId)
      .filter(invoice => invoice.deleted && invoice.currency === currency)
      .map(invoice => invoice.id);
  }

  private findCreditedQuoteId(documentId: string): string | null {
    const invoice = this.summaries.get(documentId);
    const quote = invoice?.sourceQuoteId ? this.summaries.get(invoice.sourceQuoteId) : undefined;
    if (!quote || quote.currency !== invoice?.currency) {
      return null;
    }
    return this.listLiveInvoices(quote.id)[0]?.id === documentId ? quote.id : null;
  }

  /** A quote and its invoices share payments and status, so a change to one can affect all. */
  private invalidateJob(documentId: string): void {
    const rootId = this.summaries.get(documentId)?.sourceQuoteId ?? documentId;
    this.staleIds.add(rootId);
    this.bySourceQuote.getGroup(rootId).forEach(({ id }) => this.staleIds.add(id));
  }

  private createItem(summary: DocumentSummary): DocumentListItem {
    const payments = this.listPayments(summary.id);
    const amountPaid = sumAmounts(payments.map(payment => payment.amount));
    const balanceDue = amountPaid === 0 ? summary.total : subtractAmount(summary.total, amountPaid);
    const convertedInvoiceId = this.listLiveInvoices(summary.id)[0]?.id ?? null;
    const currentName = this.customerNames.get(summary.customerId ?? '') ?? null;
    const customerName = summary.sentCustomerName ?? currentName;
    return {
      customerName,
      amountPaid,
      balanceDue,
      convertedInvoiceId,
      searchText: normalizeSearchText(
        [summary.number, removeNumberPadding(summary.number), customerName, currentName].join(' '),
      ),
      // Not first: a leading spread gives each item its own hidden class, which slows every search.
      ...summary,
      status: deriveStatus(summary, balanceDue, convertedInvoiceId !== null),
    };
  }
}
