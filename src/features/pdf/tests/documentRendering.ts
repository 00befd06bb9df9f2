import { unescape } from 'html-escaper';
import { buildBusiness, buildCustomer } from '../../../../test/support/builders';
import { createTestDependencies } from '../../../../test/support/store';
import type { Collections } from '../../../shared/domain/collections';
import type { Document } from '../../../shared/domain/entities/document';
import { loadDocumentDetails } from '../../../shared/infrastructure/store/loadDocumentDetails';
import { createPrintedDocument, type PrintedDocument } from '../domain/printedDocument';
import { renderDocumentHtml } from '../domain/template/renderDocumentHtml';

type RelatedRecords = Partial<Collections>;

export async function loadPrintedDocument(
  document: Document,
  { documents = [], ...records }: RelatedRecords = {},
): Promise<PrintedDocument> {
  const { store, locale } = await createTestDependencies({
    business: [buildBusiness()],
    customers: [buildCustomer()],
    documents: [document, ...documents],
    ...records,
  });
  const details = await loadDocumentDetails(store, document.id);
  return createPrintedDocument(details, await store.getBusiness(), locale);
}

export async function renderHtml(document: Document, records?: RelatedRecords): Promise<string> {
  return renderDocumentHtml(await loadPrintedDocument(document, records), null);
}

/** The text of the page's body, with each tag and run of whitespace as one space. */
export async function renderPlainText(
  document: Document,
  records?: RelatedRecords,
): Promise<string> {
  const html = await renderHtml(document, records);
  return unescape(html.slice(html.indexOf('<body>')).replace(/(\s|<[^>]*>)+/g, ' ')).trim();
}
