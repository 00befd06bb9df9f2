import type { AppFile, FileService } from '../../../shared/domain/services';
import type { Dependencies } from '../../../shared/infrastructure/dependencies';
import type { PrintedDocument } from '../domain/printedDocument';
import { renderDocumentHtml } from '../domain/template/renderDocumentHtml';

export const PDF_MIME_TYPE = 'application/pdf';

/** Resolves with `null` when the file is missing, as after a restore of the phone without it. */
async function readLogoDataUri(files: FileService, fileName: string): Promise<string | null> {
  const file: AppFile = { directory: 'documents', name: fileName };
  if (!(await files.hasFile(file))) {
    return null;
  }
  const mimeType = fileName.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await files.readFile(file, 'base64')}`;
}

export async function renderDocumentPdf(
  { files, pdfRenderer }: Pick<Dependencies, 'files' | 'pdfRenderer'>,
  printed: PrintedDocument,
): Promise<AppFile> {
  const { logoFileName, fileName, paperSize } = printed;
  const logoDataUri = logoFileName === null ? null : await readLogoDataUri(files, logoFileName);
  const html = renderDocumentHtml(printed, logoDataUri);
  return pdfRenderer.renderPdf({ html, fileName, paperSize });
}
