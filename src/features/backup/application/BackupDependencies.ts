import type { SessionDependencies } from '../../../shared/infrastructure/api/session';
import type { Dependencies } from '../../../shared/infrastructure/dependencies';

export type StorageDependencies = Pick<Dependencies, 'store' | 'files'>;

export type BackupDependencies = StorageDependencies &
  SessionDependencies &
  Pick<Dependencies, 'clock'>;
