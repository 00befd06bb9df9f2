import { assertOnline } from '../../../shared/domain/assertOnline';
import type { BillingDependencies } from './BillingDependencies';
import { cacheEntitlement } from './cacheEntitlement';

export async function restorePurchases(
  dependencies: BillingDependencies,
): Promise<'restored' | 'nothingToRestore'> {
  await assertOnline(dependencies.network);
  const entitlement = await dependencies.billing.restore();
  await cacheEntitlement(dependencies, entitlement);
  return entitlement.isPro ? 'restored' : 'nothingToRestore';
}
