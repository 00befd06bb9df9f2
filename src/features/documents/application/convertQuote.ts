import { toCalendarDate } from '../../../shared/domain/calendarDate';
import { createId } from '../../../shared/domain/createId';
import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import { copyContent, createDefaultDates } from '../domain/createDocument';
import { createPayment, type PaymentFields } from '../domain/createPayment';
import { assertActionAllowed } from '../domain/documentActions';
import type { DocumentDependencies } from './DocumentDependencies';
import { insertDraft } from './insertDraft';

/** Resolves with the invoice's id. `deposit` is recorded on the quote, in the same write. */
export function convertQuote(
  dependencies: DocumentDependencies,
  quoteId: string,
  deposit?: PaymentFields,
): Promise<string> {
  const { store, clock, locale } = dependencies;
  return store.runTransaction(async transaction => {
    const { document, item } = await loadDocumentDetails(store, quoteId);
    assertActionAllowed('convert', item);
    const now = clock.getNow();
    if (deposit) {
      transaction.saveRecord('payments', createPayment(item, deposit, now, locale));
    }
    const invoiceId = createId();
    await insertDraft(dependencies, transaction, {
      id: invoiceId,
      kind: 'invoice',
      content: { ...copyContent(document), ...createDefaultDates('invoice', toCalendarDate(now)) },
      sourceQuoteId: quoteId,
    });
    return invoiceId;
  });
}
