import { execFileSync } from 'node:child_process';
import { PAGE_MARGIN_POINTS } from '../../../src/shared/domain/paper';

/** A run of text on one row. In points, from the page's bottom left corner. */
interface TextBox {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

interface PageLayout {
  width: number;
  height: number;
  boxes: TextBox[];
}

function runPoppler(command: string, options: string[], input: Buffer): string {
  return execFileSync(command, options, { input, encoding: 'utf8' });
}

/** Each page's text, row by row, with each run of whitespace as a space. */
export function extractPageTexts(pdf: Buffer): string[] {
  const pages = runPoppler('pdftotext', ['-layout', '-', '-'], pdf).split('\f').slice(0, -1);
  return pages.map(text => text.replace(/\s+/g, ' ').trim());
}

/** Uses pdf.js, because Poppler only estimates the size of an embedded Type 3 font. */
export async function extractPageLayouts(pdf: Buffer): Promise<PageLayout[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdfDocument = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const layouts: PageLayout[] = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
    const page = await pdfDocument.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const boxes = (await page.getTextContent()).items.flatMap(item => {
      if (!('str' in item) || item.str.trim() === '') {
        return [];
      }
      const [, , , fontSize, left, baseline] = item.transform;
      return [{ text: item.str, left, right: left + item.width, baseline, fontSize }];
    });
    layouts.push({ width, height, boxes });
  }
  await pdfDocument.destroy();
  return layouts;
}

/** The printed size of each image, in whole points. */
export function measureImages(pdf: Buffer): { width: number; height: number }[] {
  const rows = runPoppler('pdfimages', ['-list', '-'], pdf).trim().split('\n').slice(2);
  return rows
    .map(row => row.trim().split(/\s+/))
    .filter(columns => columns[2] === 'image')
    .map(columns => ({
      width: Math.round((Number(columns[3]) / Number(columns[12])) * 72),
      height: Math.round((Number(columns[4]) / Number(columns[13])) * 72),
    }));
}

function isOverlapping(first: TextBox, second: TextBox): boolean {
  const [lower, upper] = first.baseline < second.baseline ? [first, second] : [second, first];
  const sharedWidth = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  // Kerning moves adjacent runs of one row into each other by up to about a point.
  return sharedWidth > 2 && upper.baseline - lower.baseline < lower.fontSize;
}

export function listOverlappingText(layouts: PageLayout[]): string[] {
  return layouts.flatMap(({ boxes }) =>
    boxes.flatMap((box, index) =>
      boxes
        .slice(index + 1)
        .filter(other => isOverlapping(box, other))
        .map(other => `${box.text} / ${other.text}`),
    ),
  );
}

export function listTextInSideMargins(layouts: PageLayout[]): string[] {
  const minDistance = PAGE_MARGIN_POINTS - 1;
  return layouts.flatMap(({ width, boxes }) =>
    boxes.filter(box => Math.min(box.left, width - box.right) < minDistance).map(box => box.text),
  );
}
