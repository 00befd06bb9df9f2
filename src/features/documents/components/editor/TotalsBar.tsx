import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatNumber } from '../../../../shared/domain/decimal';
import { formatMoney } from '../../../../shared/domain/money';
import type { Totals } from '../../../../shared/domain/totals';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { Button, Columns, Text, useIsKeyboardVisible } from '../../../../shared/ui';

/** A longer total takes a smaller size, so that it fits beside the subtotal at 320 points. */
const MAX_LARGE_TOTAL_LENGTH = 11;

/** Above this text scale, the totals would leave no room for a field over the keyboard. */
const MAX_FONT_SCALE_WITH_KEYBOARD = 1.3;

interface TotalsBarProps {
  totals: Totals;
  currency: string;
  taxLabel: string;
  taxRate: number;
  saveLabel: string;
  onSave: () => Promise<void>;
  onPreview: () => Promise<void>;
}

export function TotalsBar(props: TotalsBarProps): ReactElement {
  const { totals, currency, taxLabel, taxRate } = props;
  const { locale } = useDependencies();
  const formatAmount = (amount: number): string => formatMoney(amount, currency, locale);
  const isNegative = totals.subtotal < 0;
  const totalText = isNegative ? '—' : formatAmount(totals.total);
  const { fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const buttons = (
    <Columns minColumnWidth={64}>
      <Button label={props.saveLabel} variant="secondary" onPress={props.onSave} />
      <Button label="Preview" icon={Eye} onPress={props.onPreview} />
    </Columns>
  );

  if (isKeyboardVisible && fontScale > MAX_FONT_SCALE_WITH_KEYBOARD) {
    return buttons;
  }
  return (
    <>
      <View className="flex-row items-end justify-between gap-3">
        {isNegative ? (
          <Text variant="secondary" weight="medium" tone="destructive" className="flex-1">
            The discount is more than the lines add up to.
          </Text>
        ) : (
          <View className="flex-1 gap-0.5 pb-0.5">
            <Text variant="secondary" isTabular numberOfLines={2}>
              {`Subtotal ${formatAmount(totals.subtotal)}`}
            </Text>
            <Text variant="secondary" isTabular numberOfLines={2}>
              {`${taxLabel.trim() || 'Tax'} ${formatNumber(taxRate, locale)}% ${formatAmount(totals.tax)}`}
            </Text>
          </View>
        )}
        <View accessible className="items-end">
          <Text variant="secondary">Total</Text>
          <Text
            variant={totalText.length > MAX_LARGE_TOTAL_LENGTH ? 'headerTitle' : 'amountMedium'}
            isTabular
            testID="editor-total"
          >
            {totalText}
          </Text>
        </View>
      </View>
      {buttons}
    </>
  );
}
