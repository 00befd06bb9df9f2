import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMoney } from '../../../shared/domain/money';
import { formatCount } from '../../../shared/domain/text';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { HeadlineAmount, ListGroup, ListRow, Text } from '../../../shared/ui';
import type { CurrencyTotals } from '../domain/report';

export function TotalsCard({ totals }: { totals: CurrencyTotals }): ReactElement {
  const { locale } = useDependencies();
  const formatAmount = (amount: number): string => formatMoney(amount, totals.currency, locale);
  return (
    <ListGroup>
      <View accessible className="gap-0.5 bg-accent p-4">
        <Text variant="label" tone="accent">
          Collected
        </Text>
        <HeadlineAmount tone="accent" text={formatAmount(totals.collected)} />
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
