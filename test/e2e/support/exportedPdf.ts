import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';

/** Waits until the app has shared, printed or saved a PDF, and returns the latest one. */
export async function readPdfBytes(page: Page): Promise<Buffer> {
  const bytes = await page.waitForFunction(
    () =>
      window.brushbook.exporter.exports.findLast(({ file }) => file?.mimeType === 'application/pdf')
        ?.file?.bytes,
  );
  return Buffer.from((await bytes.jsonValue()) as Uint8Array);
}

/** The latest exported PDF's text by Poppler, row by row, with each run of whitespace as a space. */
export async function readPdfText(page: Page): Promise<string> {
  const input = await readPdfBytes(page);
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input, encoding: 'utf8' });
  return text.replace(/\s+/g, ' ').trim();
}
