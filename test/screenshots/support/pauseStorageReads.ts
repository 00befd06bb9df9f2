import type { Page } from '@playwright/test';

/** Keeps storage reads pending. The returned function makes them, and all later ones, fail. */
export async function pauseStorageReads(page: Page): Promise<() => Promise<void>> {
  const resumeReads = await page.evaluateHandle(() => window.brushbook.storage.readFaults.pause());
  return () =>
    resumeReads.evaluate(resume => {
      window.brushbook.storage.readFaults.isFailing = true;
      resume();
    });
}
