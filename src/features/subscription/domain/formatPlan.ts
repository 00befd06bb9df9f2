import type { SubscriptionPlan } from '../../../shared/domain/services';
import { formatCount } from '../../../shared/domain/text';

/** "$9.99 a month", "$24.99 every 3 months". */
export function formatPlanPrice({ priceText, period }: SubscriptionPlan): string {
  return period.count === 1
    ? `${priceText} a ${period.unit}`
    : `${priceText} every ${formatCount(period.count, period.unit)}`;
}

export function formatRenewalTerms({ period }: SubscriptionPlan): string {
  const interval = period.count === 1 ? period.unit : formatCount(period.count, period.unit);
  return `Renews automatically every ${interval} until you cancel in your store account.`;
}
