import { useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { isAwaitingAnswer, type DocumentListItem } from '../../../../shared/domain/documentStatus';
import { formatMoney } from '../../../../shared/domain/money';
import { calculateReceivables } from '../../../../shared/domain/receivables';
import { formatCount } from '../../../../shared/domain/text';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { useBusiness } from '../../../../shared/infrastructure/query/storeQueries';
import { useToday } from '../../../../shared/infrastructure/useToday';
import { HeadlineAmount, Text } from '../../../../shared/ui';
import { EMPTY_FILTER, type DocumentFilter } from '../../domain/filterDocuments';

const PENDING_FIGURE = '…';

function BannerLink({
  figure,
  label,
  onPress,
}: {
  figure: string;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[44px] shrink justify-center active:opacity-70"
    >
      <Text variant="secondary" tone="onPrimary">
        <Text variant="secondary" tone="onPrimary" weight="bold" isTabular>
          {figure}
        </Text>
        {` ${label}`}
      </Text>
    </Pressable>
  );
}

interface OwedBannerProps {
  items: readonly DocumentListItem[];
  /** While `items` is only the top of the list, the figures are held back. */
  isLoading: boolean;
  onFilter: (filter: DocumentFilter) => void;
}

/** The business's currency comes first, and shows as zero when nothing is owed. */
export function OwedBanner({ items, isLoading, onFilter }: OwedBannerProps): ReactElement {
  const businessCurrency = useBusiness().data?.currency;
  const { locale } = useDependencies();
  const today = useToday();
  const receivables = useMemo(() => calculateReceivables(items, today), [items, today]);
  const waitingCount = useMemo(
    () => items.filter(item => !item.deleted && isAwaitingAnswer(item)).length,
    [items],
  );
  const main = receivables.find(({ currency }) => currency === businessCurrency) ?? receivables[0];
  const mainCurrency = main?.currency ?? businessCurrency;
  const otherAmounts = receivables
    .filter(other => other !== main)
    .map(({ owed, currency }) => formatMoney(owed, currency, locale));
  const overdueAmounts = receivables
    .filter(({ overdue }) => overdue > 0)
    .map(({ overdue, currency }) => formatMoney(overdue, currency, locale));

  return (
    <View className="rounded-2xl bg-primary px-5 pt-4">
      <View accessible className="gap-0.5 pb-2.5">
        <Text variant="sectionLabel" tone="onPrimary">
          Owed to you
        </Text>
        <HeadlineAmount
          tone="onPrimary"
          text={
            isLoading || !mainCurrency
              ? PENDING_FIGURE
              : formatMoney(main?.owed ?? 0, mainCurrency, locale)
          }
        />
        {!isLoading && otherAmounts.length > 0 && (
          <Text variant="amount" tone="onPrimary">{`and ${otherAmounts.join(', ')}`}</Text>
        )}
      </View>
      <View className="h-px bg-primary-foreground opacity-30" />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <BannerLink
          figure={isLoading ? PENDING_FIGURE : overdueAmounts.join(', ') || 'Nothing'}
          label="overdue"
          onPress={() => onFilter({ ...EMPTY_FILTER, status: 'overdue' })}
        />
        <BannerLink
          figure={isLoading ? PENDING_FIGURE : formatCount(waitingCount, 'quote')}
          label="waiting"
          onPress={() => onFilter({ ...EMPTY_FILTER, type: 'quote', status: 'sent' })}
        />
      </View>
    </View>
  );
}
