import { defineConfig } from '@playwright/test';
import { createPlaywrightConfig } from '../e2e/support/createPlaywrightConfig';
import type { PhoneOptions } from './support/fixtures';

// Each size is a run of its own, because an open sheet does not follow a resized window.
export default defineConfig<PhoneOptions>(createPlaywrightConfig('screenshots'), {
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'large', use: { safeAreaInsets: { top: 47, bottom: 34 } } },
    {
      name: 'small',
      use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
    },
  ],
});
