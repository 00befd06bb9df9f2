import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { assertOnline } from '../../../shared/domain/assertOnline';
import type { SubscriptionPlan } from '../../../shared/domain/services';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { queryKeys } from '../../../shared/infrastructure/query/queryKeys';

export function usePlan(): UseQueryResult<SubscriptionPlan> {
  const { billing, network } = useDependencies();
  return useQuery({
    queryKey: queryKeys.external('plan'),
    queryFn: async () => {
      await assertOnline(network);
      return billing.getPlan();
    },
  });
}
