import { readLogoDataUrl } from '../../../shared/domain/logo';
import type { AppFile } from '../../../shared/domain/services';
import type { Dependencies } from '../../../shared/infrastructure/dependencies';
import type { PrintedDocument } from '../domain/printedDocument';
import { renderDocumentHtml } from '../domain/template/renderDocumentHtml';

export const PDF_MIME_TYPE = 'application/pdf';

export async function renderDocumentPdf(
  { files, pdfRenderer }: Pick<Dependencies, 'files' | 'pdfRenderer'>,
  printed: PrintedDocument,
): Promise<AppFile> {
  const { logoFileName, fileName, paperSize } = printed;
  const html = renderDocumentHtml(printed, await readLogoDataUrl(files, logoFileName));
  return pdfRenderer.renderPdf({ html, fileName, paperSize });
}
