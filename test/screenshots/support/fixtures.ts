import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { CDPSession, Page } from '@playwright/test';
import { PHONE_VIEWPORT } from '../../e2e/support/createPlaywrightConfig';
import { readPdfBytes } from '../../e2e/support/exportedPdf';
import { test as base, expect } from '../../e2e/support/fixtures';
import { REPOSITORY_ROOT } from '../../e2e/support/repositoryRoot';
import { waitForStableDom } from './waitForStableDom';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
const LARGE_PHONE = { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

type Phone = typeof LARGE_PHONE;

interface Fixtures {
  /** Saves `<name>-<light|dark>-<390|320>.png` of the current state, and checks it with axe. */
  captureScreen(name: string): Promise<void>;
  /** Saves `<name>-<page number>.png` of the PDF that was last shared, printed or saved. */
  capturePdf(name: string): Promise<void>;
}

async function emulatePhone(page: Page, session: CDPSession, phone: Phone): Promise<void> {
  // Insets first: a browser reports no layout change for padding alone.
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await waitForStableDom(page);
  await page.setViewportSize(phone.viewport);
}

async function checkAccessibility(page: Page, stateName: string): Promise<void> {
  // Legacy mode runs in the page itself, instead of opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary}\n${node.html.slice(0, 300)}`),
    );
  expect.soft(descriptions, `axe violations in ${stateName}`).toEqual([]);
}

export const test = base.extend<Fixtures>({
  captureScreen: async ({ page, context }, provide) => {
    const session = await context.newCDPSession(page);
    await emulatePhone(page, session, LARGE_PHONE);

    async function capturePhone(name: string, phone: Phone): Promise<void> {
      await emulatePhone(page, session, phone);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForStableDom(page);
        const stateName = `${name}-${colorScheme}-${phone.viewport.width}`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${stateName}.png`) });
        if (phone === LARGE_PHONE) {
          await checkAccessibility(page, stateName);
        }
      }
    }

    await provide(async name => {
      await capturePhone(name, LARGE_PHONE);
      await capturePhone(name, SMALL_PHONE);
      await emulatePhone(page, session, LARGE_PHONE);
      await waitForStableDom(page);
    });
  },

  capturePdf: ({ page }, provide) =>
    provide(async name => {
      mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
      execFileSync('pdftoppm', ['-png', '-r', '110', '-', path.join(OUTPUT_DIRECTORY, name)], {
        input: await readPdfBytes(page),
      });
    }),
});

export { expect };
