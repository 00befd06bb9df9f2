import type { StoreEntitlement } from '../../../shared/domain/services';
import { ENTITLEMENT_STATE } from '../../../shared/infrastructure/store/entitlementState';
import type { BillingDependencies } from './BillingDependencies';

export function cacheEntitlement(
  { store, clock }: BillingDependencies,
  entitlement: StoreEntitlement,
): Promise<void> {
  return store.setState(ENTITLEMENT_STATE, {
    ...entitlement,
    checkedAt: clock.getNow().toISOString(),
  });
}
