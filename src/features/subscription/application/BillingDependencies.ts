import type { Dependencies } from '../../../shared/infrastructure/dependencies';

export type BillingDependencies = Pick<Dependencies, 'store' | 'billing' | 'network' | 'clock'>;
