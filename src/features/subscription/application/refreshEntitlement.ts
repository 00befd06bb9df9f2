import { dequal } from 'dequal';
import { ENTITLEMENT_STATE } from '../../../shared/infrastructure/store/entitlementState';
import type { BillingDependencies } from './BillingDependencies';
import { cacheEntitlement } from './cacheEntitlement';

/** Rejects, and keeps the cached entitlement, when the app store does not answer. */
export async function refreshEntitlement(dependencies: BillingDependencies): Promise<void> {
  const { store, billing } = dependencies;
  const cachedBefore = await store.getState(ENTITLEMENT_STATE);
  const entitlement = await billing.getEntitlement();
  // A purchase that finished while the app store was answering is newer than the answer.
  if (dequal(cachedBefore, await store.getState(ENTITLEMENT_STATE))) {
    await cacheEntitlement(dependencies, entitlement);
  }
}
