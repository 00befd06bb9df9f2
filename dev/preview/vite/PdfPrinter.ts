import { chromium, type Browser } from '@playwright/test';
import type { PaperSize } from '../../../src/shared/domain/paper.ts';
import { findChromium } from '../../findChromium.ts';

/** Prints HTML in a headless Chromium, which starts at the first request and is then reused. */
export class PdfPrinter {
  private browser: Promise<Browser> | undefined;

  async printPdf(html: string, paperSize: PaperSize): Promise<Buffer> {
    const browser = await this.getBrowser();
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    try {
      await page.route('**', route => route.abort());
      await page.setContent(html);
      return await page.pdf({ format: paperSize, printBackground: true });
    } finally {
      await page.close();
    }
  }

  async closeBrowser(): Promise<void> {
    const browser = await this.browser;
    await browser?.close();
  }

  private getBrowser(): Promise<Browser> {
    this.browser ??= chromium.launch({ executablePath: findChromium() }).then(
      browser =>
        browser.on('disconnected', () => {
          this.browser = undefined;
        }),
      error => {
        this.browser = undefined;
        throw error;
      },
    );
    return this.browser;
  }
}
