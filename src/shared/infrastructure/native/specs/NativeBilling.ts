import { type TurboModule, TurboModuleRegistry } from 'react-native';

type NativeProduct = {
  title: string;
  priceText: string;
  /** An ISO 8601 duration with one unit, such as "P1M". */
  period: string;
};

type NativeEntitlement = {
  isActive: boolean;
  /** Milliseconds since the Unix epoch. Google Play reports none. */
  expirationTimeMs?: number;
};

export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<NativeProduct>;
  purchase(productId: string): Promise<'purchased' | 'pending' | 'cancelled'>;
  getEntitlement(productId: string): Promise<NativeEntitlement>;
  /** Refreshes the store's local purchase records. The App Store may ask the user to sign in. */
  syncPurchases(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
