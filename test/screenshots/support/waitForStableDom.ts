import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 8;
const TIMEOUT_MS = 2000;

/** Waits until layout and animations stop changing the DOM, or times out on an endless one. */
export async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(
    async ({ requiredFrameCount, timeoutMs }) => {
      await document.fonts.ready;
      let stableFrameCount = 0;
      const observer = new MutationObserver(() => {
        stableFrameCount = 0;
      });
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      const deadline = performance.now() + timeoutMs;
      while (stableFrameCount < requiredFrameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        stableFrameCount += 1;
      }
      observer.disconnect();
    },
    { requiredFrameCount: STABLE_FRAME_COUNT, timeoutMs: TIMEOUT_MS },
  );
}
