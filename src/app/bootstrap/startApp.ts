import type { QueryClient } from '@tanstack/react-query';
import { resumeInterruptedRestore } from '../../features/backup';
import type { Dependencies } from '../../shared/infrastructure/dependencies';
import { createQueryClient } from '../../shared/infrastructure/query/createQueryClient';
import type { Services } from '../../shared/infrastructure/services';
import { openAppStore } from './openAppStore';

export interface StartedApp {
  dependencies: Dependencies;
  queryClient: QueryClient;
}

const startsByServices = new WeakMap<Services, Promise<StartedApp>>();

async function createApp(services: Services): Promise<StartedApp> {
  const dependencies = { ...services, store: await openAppStore(services) };
  // Not awaited: a large restore takes many seconds, and the store is safe to use during one.
  void resumeInterruptedRestore(dependencies);
  return { dependencies, queryClient: createQueryClient(dependencies.store) };
}

/**
 * Starts the app once for `services`, unless the start fails. React mounts again after Retry and
 * when Android recreates the activity, and a second store would miss what the first still writes.
 */
export function startApp(services: Services): Promise<StartedApp> {
  const start = startsByServices.get(services) ?? createApp(services);
  startsByServices.set(services, start);
  start.catch(() => startsByServices.delete(services));
  return start;
}
