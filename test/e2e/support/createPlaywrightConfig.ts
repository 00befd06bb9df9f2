import path from 'node:path';
import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import { findChromium } from '../../../dev/findChromium';
import { PORTS } from '../../../dev/ports';
import { REPOSITORY_ROOT } from './repositoryRoot';

type SuiteName = 'e2e' | 'screenshots' | 'bench';

export interface SuiteOptions {
  /** The mail inbox that receives the server's sign-in codes. */
  inboxUrl: string;
}

/** Added to each development port, so that the suites and `npm run dev` can run at once. */
const PORT_OFFSETS = { e2e: 10_000, screenshots: 20_000, bench: 21_000 };

const PHONE_VIEWPORT = { width: 390, height: 844 };

function getWebServers(suiteName: SuiteName): PlaywrightTestConfig['webServer'] {
  const offset = PORT_OFFSETS[suiteName];
  const env = {
    BRUSHBOOK_PREVIEW_PORT: String(PORTS.preview + offset),
    BRUSHBOOK_API_PORT: String(PORTS.api + offset),
    BRUSHBOOK_SMTP_PORT: String(PORTS.smtp + offset),
    BRUSHBOOK_INBOX_PORT: String(PORTS.inbox + offset),
    BRUSHBOOK_DATABASE_NAME: `brushbook_${suiteName}`,
    // All tests share one client address, and two phones sign in to one account within seconds.
    CODE_RESEND_INTERVAL_SECONDS: '0',
    CODE_SENDS_PER_CLIENT_PER_HOUR: '10000',
  };
  const viteArguments = '--config dev/vite.config.mts --logLevel error';
  return [
    {
      command: `npx vite build ${viteArguments} && npx vite preview ${viteArguments}`,
      url: `http://127.0.0.1:${env.BRUSHBOOK_PREVIEW_PORT}`,
    },
    { command: 'npm run dev:mail', url: `http://127.0.0.1:${env.BRUSHBOOK_INBOX_PORT}` },
    { command: 'npm run dev:server', url: `http://127.0.0.1:${env.BRUSHBOOK_API_PORT}/health` },
  ].map(server => ({
    ...server,
    env,
    cwd: REPOSITORY_ROOT,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  }));
}

/** With `BRUSHBOOK_PREVIEW_URL` set, the suite uses that running preview and starts nothing. */
export function createPlaywrightConfig(suiteName: SuiteName): PlaywrightTestConfig<SuiteOptions> {
  const runningPreviewUrl = process.env.BRUSHBOOK_PREVIEW_URL;
  const offset = runningPreviewUrl ? 0 : PORT_OFFSETS[suiteName];
  const baseURL = runningPreviewUrl || `http://127.0.0.1:${PORTS.preview + offset}`;

  return defineConfig<SuiteOptions>({
    testMatch: '*.spec.ts',
    // Playwright empties this directory first, so runs against different previews each have one.
    outputDir: path.join(REPOSITORY_ROOT, `test-results/${suiteName}-${new URL(baseURL).port}`),
    timeout: 180_000,
    expect: { timeout: 15_000 },
    workers: runningPreviewUrl ? 1 : 2,
    fullyParallel: true,
    reporter: 'list',
    webServer: runningPreviewUrl ? undefined : getWebServers(suiteName),
    use: {
      baseURL,
      inboxUrl: `http://127.0.0.1:${PORTS.inbox + offset}`,
      viewport: PHONE_VIEWPORT,
      locale: 'en-US',
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium() },
    },
  });
}
