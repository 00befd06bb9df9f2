import type { Page } from '@playwright/test';
import type { Collections } from '../../../src/shared/domain/collections';
import type { Document } from '../../../src/shared/domain/entities/document';
import { buildCustomer } from '../../support/builders';
import { LETTERHEAD_BUSINESS } from '../../support/pdfSamples';
import { readPdfBytes } from './exportedPdf';
import { launchWithRecords } from './launchWithRecords';

const LOGO_FILE = { directory: 'documents', name: 'logo.png' } as const;

interface ImageSize {
  width: number;
  height: number;
}

interface DocumentOptions extends Partial<Collections> {
  /** The size in pixels of a logo to generate. */
  logoSize?: ImageSize;
}

/** The circle shows any distortion. */
function writeLogo(page: Page, size: ImageSize): Promise<void> {
  return page.evaluate(
    ([{ width, height }, file]) => {
      const canvas = Object.assign(window.document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d')!;
      context.fillStyle = '#0f172a';
      context.fillRect(0, 0, width, height);
      context.fillStyle = '#93c5fd';
      context.arc(width / 2, height / 2, Math.min(width, height) / 3, 0, 2 * Math.PI);
      context.fill();
      return window.brushbook.files.writeFile(file, canvas.toDataURL().split(',')[1]!, 'base64');
    },
    [size, LOGO_FILE] as const,
  );
}

/** Relaunches the open app with `document` and its related records, and shows its detail screen. */
export async function openDocument(
  page: Page,
  document: Document,
  { logoSize, business = [LETTERHEAD_BUSINESS], documents = [], ...records }: DocumentOptions = {},
): Promise<void> {
  await launchWithRecords(page, {
    business: business.map(record => ({
      ...record,
      logoFileName: logoSize ? LOGO_FILE.name : null,
    })),
    customers: [buildCustomer()],
    documents: [document, ...documents],
    ...records,
  });
  if (logoSize) {
    await writeLogo(page, logoSize);
  }
  await page.getByRole('button', { name: document.number }).first().click();
}

/** Returns the PDF that Print hands to the system. */
export async function printDocument(
  page: Page,
  document: Document,
  options: DocumentOptions = {},
): Promise<Buffer> {
  await openDocument(page, document, options);
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Print' }).click({ timeout: 60_000 });
  return readPdfBytes(page);
}
