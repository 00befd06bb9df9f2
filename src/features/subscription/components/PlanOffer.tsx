import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getUserMessage } from '../../../shared/domain/errors';
import type { SubscriptionPlan } from '../../../shared/domain/services';
import { Card, Notice, Text } from '../../../shared/ui';
import { formatPlanPrice, formatRenewalTerms } from '../domain/formatPlan';
import { STORE_ERROR_MESSAGE } from '../hooks/useBilling';

export function PlanOffer({
  planQuery,
}: {
  planQuery: UseQueryResult<SubscriptionPlan>;
}): ReactElement {
  const { data: plan, error, isFetching, refetch } = planQuery;
  if (plan) {
    return (
      <View className="gap-2">
        <View
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-2xl border-2 border-primary bg-card p-4"
        >
          <Text variant="bodyStrong">{plan.title}</Text>
          <Text variant="bodyStrong">{formatPlanPrice(plan)}</Text>
        </View>
        <Text variant="caption" className="text-center">
          {formatRenewalTerms(plan)}
        </Text>
      </View>
    );
  }
  if (isFetching) {
    return (
      <Card aria-busy>
        <Text tone="muted" className="text-center">
          Getting the price from the store…
        </Text>
      </Card>
    );
  }
  return (
    <Notice
      tone="error"
      message={getUserMessage(error, STORE_ERROR_MESSAGE)}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}
