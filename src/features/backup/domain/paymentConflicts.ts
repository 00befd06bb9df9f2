import type { DocumentSummary } from '../../../shared/domain/documentSummary';
import type { Payment } from '../../../shared/domain/entities/payment';
import { shouldKeepLocal, mergeRecord } from './mergeRecord';
import type { RestoreSummary } from './restoreSummary';

/** One side of a merge, before it. */
interface MergeSide {
  documents: readonly Pick<
    DocumentSummary,
    'id' | 'updatedAt' | 'number' | 'currency' | 'sourceQuoteId'
  >[];
  payments: readonly Payment[];
}

interface PaymentConflicts {
  /** The documents that gain a payment equal to one that this phone holds for the same job. */
  repeatedPaymentDocumentIds: string[];
  currencyChanges: RestoreSummary['currencyChanges'];
}

function mapById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

function findRepeatedPaymentDocumentIds(local: MergeSide, remote: MergeSide): string[] {
  const documents = mapById([...local.documents, ...remote.documents]);
  const createKey = ({ documentId, amount }: Payment): string =>
    `${documents.get(documentId)?.sourceQuoteId ?? documentId} ${amount}`;
  const localKeys = new Set(local.payments.map(createKey));
  const localPayments = mapById(local.payments);
  return remote.payments
    .filter(payment => !localPayments.has(payment.id) && localKeys.has(createKey(payment)))
    .map(payment => payment.documentId);
}

/** Only the losing side's payments were recorded in the replaced currency. */
function findCurrencyChanges(
  local: MergeSide,
  remote: MergeSide,
): RestoreSummary['currencyChanges'] {
  const localDocuments = mapById(local.documents);
  return remote.documents.flatMap(remoteDocument => {
    const localDocument = localDocuments.get(remoteDocument.id);
    if (!localDocument || localDocument.currency === remoteDocument.currency) {
      return [];
    }
    const [current, replaced, payments] = shouldKeepLocal(localDocument, remoteDocument)
      ? [localDocument, remoteDocument, remote.payments]
      : [remoteDocument, localDocument, local.payments];
    const hasPayment = payments.some(
      ({ documentId }) => documentId === replaced.id || documentId === replaced.sourceQuoteId,
    );
    return hasPayment
      ? [{ number: current.number, oldCurrency: replaced.currency, newCurrency: current.currency }]
      : [];
  });
}

/** Must run before the merge, which erases which side held what. */
export function findPaymentConflicts(local: MergeSide, remote: MergeSide): PaymentConflicts {
  const merged = mapById(local.payments);
  for (const payment of remote.payments) {
    merged.set(payment.id, mergeRecord('payments', merged.get(payment.id), payment));
  }
  const omitRemovedPayments = ({ documents, payments }: MergeSide): MergeSide => ({
    documents,
    payments: payments.filter(({ id }) => !merged.get(id)?.deleted),
  });
  const sides = [omitRemovedPayments(local), omitRemovedPayments(remote)] as const;
  return {
    repeatedPaymentDocumentIds: findRepeatedPaymentDocumentIds(...sides),
    currencyChanges: findCurrencyChanges(...sides),
  };
}
