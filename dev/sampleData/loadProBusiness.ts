import { openAppStore } from '../../src/app/bootstrap/openAppStore';
import type { Collections } from '../../src/shared/domain/collections';
import { completeOnboarding } from '../../src/shared/infrastructure/store/onboardingState';
import type { FakeServices } from '../standIns/createFakeServices';
import { grantPro, writeRecords } from './storeRecords';

/** Stores `records` as an onboarded business with an active subscription. */
export async function loadProBusiness(
  services: FakeServices,
  records: Partial<Collections>,
): Promise<void> {
  const store = await openAppStore(services);
  await writeRecords(store, records);
  await completeOnboarding(store);
  await services.billing.setSubscription('active');
  await grantPro(store);
}
