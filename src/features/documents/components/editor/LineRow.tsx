import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { LineItem } from '../../../../shared/domain/entities/lineItem';
import {
  formatLineTitle,
  formatPaintDetails,
  formatQuantity,
} from '../../../../shared/domain/lineItems';
import { formatMoney } from '../../../../shared/domain/money';
import { calculateLineTotal } from '../../../../shared/domain/totals';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { Text } from '../../../../shared/ui';

interface LineRowProps {
  line: LineItem;
  currency: string;
  onPress: (line: LineItem) => void;
}

function formatPricing(line: LineItem, currency: string, locale: string): string {
  const quantity = formatQuantity(line, locale);
  const isSingleFlatPrice = line.unit === 'flat' && line.quantity === 1;
  const pricing = isSingleFlatPrice
    ? quantity
    : `${quantity} × ${formatMoney(line.unitPrice, currency, locale)}`;
  return line.taxable ? pricing : `${pricing} · No tax`;
}

export const LineRow = memo(function LineRowView(props: LineRowProps): ReactElement {
  const { line, currency, onPress } = props;
  const { locale } = useDependencies();
  const title = [formatLineTitle(line), formatPaintDetails(line)].filter(Boolean).join(' · ');
  return (
    <Pressable
      role="button"
      accessibilityHint="Edits this line"
      onPress={() => onPress(line)}
      className="min-h-[56px] flex-row flex-wrap content-center items-center justify-end gap-x-3 py-2 pr-4 active:opacity-60"
    >
      <View className="min-w-[132px] flex-1 gap-0.5">
        <Text variant="callout" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="secondary" isTabular>
          {formatPricing(line, currency, locale)}
        </Text>
      </View>
      <Text variant="callout" weight="semibold" isTabular>
        {formatMoney(calculateLineTotal(line, currency), currency, locale)}
      </Text>
    </Pressable>
  );
});
