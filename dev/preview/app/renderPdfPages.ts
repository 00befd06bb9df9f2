import { getDocument, GlobalWorkerOptions, type PDFPageProxy } from 'pdfjs-dist';
import workerSource from 'pdfjs-dist/build/pdf.worker.min.mjs?raw';

// Served by URL, the worker would get Vite's `global = window` definition, and it has no `window`.
GlobalWorkerOptions.workerSrc = URL.createObjectURL(
  new Blob([workerSource], { type: 'text/javascript' }),
);

const PIXELS_PER_POINT = 2;

async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.role = 'img';
  canvas.ariaLabel = `Page ${page.pageNumber}`;
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

export async function renderPdfPages(bytes: Uint8Array): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument({ data: bytes }).promise;
  try {
    return await Promise.all(
      Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(renderPage)),
    );
  } finally {
    await pdf.destroy();
  }
}
