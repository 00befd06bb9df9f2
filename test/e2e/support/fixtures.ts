import {
  test as base,
  expect,
  type BrowserContext,
  type ConsoleMessage,
  type Page,
} from '@playwright/test';
import type { LaunchOptions } from '../../../dev/preview/previewHandle';
import type { SuiteOptions } from './createPlaywrightConfig';

const LAUNCH_TIMEOUT_MS = 120_000;

// The navigation and sheet libraries cause these in a browser only.
const LIBRARY_WARNINGS = [
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^could not find scrollable ref!$/,
];

interface ConsoleMonitor {
  /** Declares a console error or warning that the test causes on purpose. */
  allowMessage(pattern: RegExp): void;
  watchPage(page: Page): void;
}

interface Fixtures extends SuiteOptions {
  consoleMonitor: ConsoleMonitor;
  /** Opens the app in `page`: a new installation unless `data` is given. */
  openApp(options?: LaunchOptions): Promise<void>;
  /** Opens the app in a new browser profile, which shares its storage with no other page. */
  openOtherPhone(options?: LaunchOptions): Promise<Page>;
}

/** Chromium logs each 4xx response, although the API's refusals are expected and handled. */
function isApiStatusMessage(message: ConsoleMessage): boolean {
  return (
    message.text().startsWith('Failed to load resource') && message.location().url.includes('/api/')
  );
}

async function launchApp(page: Page, options: LaunchOptions = {}): Promise<void> {
  const query = new URLSearchParams(Object.entries(options));
  const uncaughtError = new Promise<Error>(resolve => page.once('pageerror', resolve));
  await page.goto(`/?${query}`, { timeout: LAUNCH_TIMEOUT_MS });
  const firstScreen = page.getByRole('heading').or(page.getByRole('tab'));
  const launchError = await Promise.race([
    firstScreen.first().waitFor({ timeout: LAUNCH_TIMEOUT_MS }),
    uncaughtError,
  ]);
  if (launchError) {
    throw launchError;
  }
}

export const test = base.extend<Fixtures>({
  inboxUrl: ['', { option: true }],

  consoleMonitor: [
    async ({ page }, provide) => {
      const messages: string[] = [];
      const allowedPatterns = [...LIBRARY_WARNINGS];
      const watchPage = (watchedPage: Page): void => {
        watchedPage.on('pageerror', error => messages.push(error.stack ?? error.message));
        watchedPage.on('console', message => {
          if (['error', 'warning'].includes(message.type()) && !isApiStatusMessage(message)) {
            messages.push(message.text());
          }
        });
      };
      watchPage(page);

      await provide({ watchPage, allowMessage: pattern => allowedPatterns.push(pattern) });

      const unexpectedMessages = messages.filter(
        text => !allowedPatterns.some(pattern => pattern.test(text)),
      );
      expect([...new Set(unexpectedMessages)], 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  openApp: ({ page }, provide) => provide(options => launchApp(page, options)),

  openOtherPhone: async ({ browser, consoleMonitor }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      consoleMonitor.watchPage(page);
      await launchApp(page, options);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
