import { assertOnline } from '../../../shared/domain/assertOnline';
import type { PurchaseOutcome } from '../../../shared/domain/services';
import type { BillingDependencies } from './BillingDependencies';
import { cacheEntitlement } from './cacheEntitlement';

export async function purchasePro(dependencies: BillingDependencies): Promise<PurchaseOutcome> {
  await assertOnline(dependencies.network);
  const outcome = await dependencies.billing.purchase();
  if (outcome === 'purchased') {
    await cacheEntitlement(dependencies, { isPro: true, expiresAt: null });
  }
  return outcome;
}
