import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { queryKeys } from '../../../shared/infrastructure/query/queryKeys';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import { ENTITLEMENT_STATE } from '../../../shared/infrastructure/store/entitlementState';
import type { QueryState } from '../../../shared/ui';

interface PlanUsage {
  isPro: boolean;
  documentCount: number;
}

export function usePlanUsage(): QueryState<PlanUsage> {
  const { store } = useDependencies();
  const entitlementQuery = useLocalState(ENTITLEMENT_STATE);
  const countQuery = useQuery({
    queryKey: queryKeys.documentView('liveCount'),
    queryFn: async () => (await store.getDocumentIndex()).countLiveDocuments(),
  });
  const entitlement = entitlementQuery.data;
  const documentCount = countQuery.data;
  return {
    data:
      entitlement && documentCount !== undefined
        ? { isPro: entitlement.isPro, documentCount }
        : undefined,
    error: entitlementQuery.error ?? countQuery.error,
    refetch: () => Promise.all([entitlementQuery.refetch(), countQuery.refetch()]),
  };
}
