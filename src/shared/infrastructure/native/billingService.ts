import { Platform } from 'react-native';
import type { BillingService, StoreEntitlement, SubscriptionPlan } from '../../domain/services';
import NativeBilling from './specs/NativeBilling';

/** The same in App Store Connect, the Play Console and `ios/Brushbook.storekit`. */
const PRODUCT_ID = 'com.brushbook.pro';

const PERIOD_UNITS: Record<string, SubscriptionPlan['period']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parsePeriod(duration: string): SubscriptionPlan['period'] {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) {
    throw new Error(`parsePeriod: expected a duration with one unit, received "${duration}"`);
  }
  return { unit, count: Number(count) };
}

async function getEntitlement(): Promise<StoreEntitlement> {
  const { isActive, expirationTimeMs } = await NativeBilling.getEntitlement(PRODUCT_ID);
  return {
    isPro: isActive,
    expiresAt: expirationTimeMs === undefined ? null : new Date(expirationTimeMs).toISOString(),
  };
}

export const billingService: BillingService = {
  manageSubscriptionUrl:
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=com.brushbook`,

  async getPlan() {
    const { title, priceText, period } = await NativeBilling.getProduct(PRODUCT_ID);
    return { title, priceText, period: parsePeriod(period) };
  },

  purchase: () => NativeBilling.purchase(PRODUCT_ID),

  async restore() {
    await NativeBilling.syncPurchases();
    return getEntitlement();
  },

  getEntitlement,
};
