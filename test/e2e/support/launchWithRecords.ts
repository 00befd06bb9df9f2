import type { Page } from '@playwright/test';
import type { Collections } from '../../../src/shared/domain/collections';
import { completeOnboarding } from '../../../src/shared/infrastructure/store/onboardingState';
import { createTestDependencies } from '../../support/store';

/** Relaunches the open app, past onboarding, with `records` as its only data, on 2027-03-10. */
export async function launchWithRecords(page: Page, records: Partial<Collections>): Promise<void> {
  const { store, storage } = await createTestDependencies(records);
  await completeOnboarding(store);
  const entries = await storage.getMany(await storage.getAllKeys());
  await page.evaluate(async storedEntries => {
    const { storage: appStorage, launchApp } = window.brushbook;
    await appStorage.removeMany(await appStorage.getAllKeys());
    await appStorage.setMany(storedEntries as Record<string, string>);
    await launchApp({ now: '2027-03-10T12:00' });
  }, entries);
}
