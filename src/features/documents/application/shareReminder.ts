import { toCalendarDate } from '../../../shared/domain/calendarDate';
import type { Dependencies } from '../../../shared/infrastructure/dependencies';
import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import { createPrintedDocument, PDF_MIME_TYPE, renderDocumentPdf } from '../../pdf';
import { createReminderMessage } from '../domain/reminderMessage';
import type { DocumentDependencies } from './DocumentDependencies';

/** Renders the PDF anew, so that it shows the same balance as the message. */
export async function shareReminder(
  dependencies: DocumentDependencies & Pick<Dependencies, 'files' | 'pdfRenderer' | 'exporter'>,
  documentId: string,
): Promise<'shared' | 'businessNameMissing'> {
  const { store, clock, locale, exporter } = dependencies;
  const business = await store.getBusiness();
  if (business.name === '') {
    return 'businessNameMissing';
  }
  const details = await loadDocumentDetails(store, documentId);
  const printed = createPrintedDocument(details, business, locale);
  const file = await renderDocumentPdf(dependencies, printed);
  const today = toCalendarDate(clock.getNow());
  await exporter.share({
    subject: `Reminder: ${printed.subject}`,
    message: createReminderMessage(details.item, business.name, today, locale),
    attachment: { file, mimeType: PDF_MIME_TYPE },
  });
  return 'shared';
}
