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

export async function startApp(services: Services): Promise<StartedApp> {
  const dependencies = { ...services, store: await openAppStore(services) };
  // Not awaited: a large restore takes many seconds, and the store is safe to use during one.
  void resumeInterruptedRestore(dependencies);
  return { dependencies, queryClient: createQueryClient(dependencies.store) };
}
