import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMoney } from '../../../shared/domain/money';
import { formatCount } from '../../../shared/domain/text';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { ListGroup, ListRow, Text } from '../../../shared/ui';
import type { CurrencyTotals } from '../domain/report';

/** In characters: what fits a 320-point screen at the large size. */
const MAX_LARGE_AMOUNT_LENGTH = 11;

export function TotalsCard({ totals }: { totals: CurrencyTotals }): ReactElement {
  const { locale } = useDependencies();
  const formatAmount = (amount: number): string => formatMoney(amount, totals.currency, locale);
  const collected = formatAmount(totals.collected);
  return (
    <ListGroup>
      <View accessible className="gap-0.5 bg-accent p-4">
        <Text variant="label" tone="accent">
          Collected
        </Text>
        <Text
          variant={collected.length > MAX_LARGE_AMOUNT_LENGTH ? 'amountMedium' : 'amountLarge'}
          tone="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {collected}
        </Text>
        <Text variant="secondary" tone="accent">
          {formatCount(totals.paymentCount, 'payment')}
        </Text>
      </View>
      <ListRow
        title="Invoiced"
        subtitle={`${formatCount(totals.invoiceCount, 'invoice')}, tax included`}
        value={formatAmount(totals.invoiced)}
      />
      <ListRow title="Tax" subtitle="On those invoices" value={formatAmount(totals.tax)} />
    </ListGroup>
  );
}
