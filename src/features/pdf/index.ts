export { PDF_MIME_TYPE, renderDocumentPdf } from './application/renderDocumentPdf';
export { saveBusinessName } from './application/saveBusinessName';
export { createPrintedDocument, type PrintedDocument } from './domain/printedDocument';
