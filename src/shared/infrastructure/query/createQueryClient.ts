import { QueryClient } from '@tanstack/react-query';
import type { RecordStore } from '../store/RecordStore';
import { listOutdatedKeys } from './queryKeys';

/** Returns a client whose queries are current by the time that a store write resolves. */
export function createQueryClient(store: RecordStore): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // The store has its own cache. A query without observers would give a form stale data.
        gcTime: 0,
        // Comparing thousands of rows costs more than it saves: unchanged records keep identity.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  store.subscribe(change =>
    Promise.all(
      listOutdatedKeys(change).map(async queryKey => {
        // Invalidation alone would keep the result of a first fetch that began before the write.
        await queryClient.cancelQueries({ queryKey });
        await queryClient.invalidateQueries({ queryKey });
      }),
    ),
  );
  return queryClient;
}
