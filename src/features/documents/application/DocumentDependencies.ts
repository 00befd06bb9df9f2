import type { Dependencies } from '../../../shared/infrastructure/dependencies';

export type DocumentDependencies = Pick<Dependencies, 'store' | 'clock' | 'locale'>;
