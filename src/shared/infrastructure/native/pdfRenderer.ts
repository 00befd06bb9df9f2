import { exists, moveFile } from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import { generatePDF } from 'react-native-html-to-pdf';
import { PAGE_MARGIN_POINTS, PAPER_POINTS } from '../../domain/paper';
import type { AppFile, PdfRenderer, PdfRequest } from '../../domain/services';
import { getFilePath } from './filePaths';
import { fileService } from './fileService';

/** The iOS module can hang. This exceeds the Android module's own 30 s, after which it resets. */
const RENDER_TIMEOUT_MS = 32_000;

function rejectAfterTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`renderPdf: timed out after ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function renderToCaches({ html, fileName, paperSize }: PdfRequest): Promise<AppFile> {
  // Android appends digits to a given name, so the file is rendered under a temporary one.
  const { filePath: temporaryPath } = await rejectAfterTimeout(
    generatePDF({
      html,
      ...PAPER_POINTS[paperSize],
      padding: PAGE_MARGIN_POINTS,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  );
  // iOS resolves even when its write failed.
  if (!(await exists(temporaryPath))) {
    throw new Error(`renderPdf: no file was written at "${temporaryPath}"`);
  }

  const file: AppFile = { directory: 'caches', name: fileName };
  await fileService.deleteFile(file);
  await moveFile(temporaryPath, getFilePath(file));
  return file;
}

/** Renders one request at a time: the library drops (iOS) or rejects (Android) a concurrent one. */
export function createPdfRenderer(): PdfRenderer {
  const enqueue = pLimit(1);
  return { renderPdf: request => enqueue(renderToCaches, request) };
}
