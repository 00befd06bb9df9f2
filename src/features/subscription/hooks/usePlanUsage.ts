import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { queryKeys } from '../../../shared/infrastructure/query/queryKeys';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import { ENTITLEMENT_STATE } from '../../../shared/infrastructure/store/entitlementState';

interface PlanUsage {
  isPro: boolean;
  documentCount: number;
}

/** Returns `null` until both values are read. */
export function usePlanUsage(): PlanUsage | null {
  const { store } = useDependencies();
  const { data: entitlement } = useLocalState(ENTITLEMENT_STATE);
  const { data: documentCount } = useQuery({
    queryKey: queryKeys.documentView('liveCount'),
    queryFn: async () => (await store.getDocumentIndex()).countLiveDocuments(),
  });
  return entitlement && documentCount !== undefined
    ? { isPro: entitlement.isPro, documentCount }
    : null;
}
