import { getDocument, GlobalWorkerOptions, type PDFPageProxy } from 'pdfjs-dist';
import workerSource from 'pdfjs-dist/build/pdf.worker.min.mjs?raw';

// Served by URL, the worker would get Vite's `global = window` definition, and it has no `window`.
GlobalWorkerOptions.workerSrc = URL.createObjectURL(
  new Blob([workerSource], { type: 'text/javascript' }),
);

// A canvas that is scaled down further than this shows jagged text.
const OVERSAMPLING_FACTOR = 1.8;

async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const canvasWidth = window.innerWidth * window.devicePixelRatio * OVERSAMPLING_FACTOR;
  const viewport = page.getViewport({ scale: canvasWidth / page.getViewport({ scale: 1 }).width });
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
