import { defineConfig } from '@playwright/test';
import { createPlaywrightConfig } from '../e2e/support/createPlaywrightConfig';

export default defineConfig(createPlaywrightConfig('screenshots'), {
  use: { deviceScaleFactor: 2 },
});
