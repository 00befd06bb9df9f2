import type {
  BillingService,
  Clock,
  KeyValueStorage,
  NetworkStatus,
  PurchaseOutcome,
  StoreEntitlement,
  SubscriptionPlan,
} from '../../src/shared/domain/services';
import { Faults } from './faults';
import { createMemoryStorage } from './memoryStorage';

/** A `restorable` subscription belongs to the store account, but is unknown to this phone. */
export type SubscriptionState = 'none' | 'restorable' | 'active';

const BILLING_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

export class FakeBilling implements BillingService {
  readonly manageSubscriptionUrl = 'https://apps.apple.com/account/subscriptions';
  readonly faults = new Faults();
  purchaseOutcome: PurchaseOutcome = 'purchased';
  private readonly clock: Clock;
  private readonly network: NetworkStatus;
  private readonly backend: KeyValueStorage;

  constructor(clock: Clock, network: NetworkStatus, backend = createMemoryStorage()) {
    this.clock = clock;
    this.network = network;
    this.backend = backend;
  }

  /** Changes the store's side, as an approval, an expiry or a purchase on another phone does. */
  setSubscription(subscription: SubscriptionState): Promise<void> {
    return this.backend.setMany({ subscription });
  }

  async getPlan(): Promise<SubscriptionPlan> {
    await this.connectToStore('getPlan');
    return { title: 'Brushbook Pro', priceText: '$9.99', period: { unit: 'month', count: 1 } };
  }

  async purchase(): Promise<PurchaseOutcome> {
    await this.connectToStore('purchase');
    if (this.purchaseOutcome === 'purchased') {
      await this.setSubscription('active');
    }
    return this.purchaseOutcome;
  }

  async restore(): Promise<StoreEntitlement> {
    await this.connectToStore('restore');
    if (await this.hasSubscription('restorable')) {
      await this.setSubscription('active');
    }
    return this.readEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.connectToStore('getEntitlement');
    return this.readEntitlement();
  }

  private async connectToStore(operationName: string): Promise<void> {
    await this.faults.inject(operationName);
    if (!(await this.network.isOnline())) {
      throw new Error(`${operationName}: the store is unreachable while offline`);
    }
  }

  private async hasSubscription(state: SubscriptionState): Promise<boolean> {
    const { subscription } = await this.backend.getMany(['subscription']);
    return subscription === state;
  }

  private async readEntitlement(): Promise<StoreEntitlement> {
    const isPro = await this.hasSubscription('active');
    const renewalTime = new Date(this.clock.getNow().getTime() + BILLING_PERIOD_MS);
    return { isPro, expiresAt: isPro ? renewalTime.toISOString() : null };
  }
}
