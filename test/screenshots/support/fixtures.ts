import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { readPdfBytes } from '../../e2e/support/exportedPdf';
import { test as base, expect } from '../../e2e/support/fixtures';
import { REPOSITORY_ROOT } from '../../e2e/support/repositoryRoot';
import { waitForStableDom } from './waitForStableDom';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;

export interface PhoneOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface Fixtures extends PhoneOptions {
  /** Saves `<name>-<light|dark>-<width>.png` of the current state, and checks it with axe. */
  captureScreen(name: string): Promise<void>;
  /** Saves `<name>-<page number>.png` of the PDF that was last shared, printed or saved. */
  capturePdf(name: string): Promise<void>;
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
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  captureScreen: async ({ page, context, viewport, safeAreaInsets }, provide) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    await provide(async name => {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForStableDom(page);
        const stateName = `${name}-${colorScheme}-${viewport?.width}`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${stateName}.png`) });
        await checkAccessibility(page, stateName);
      }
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
