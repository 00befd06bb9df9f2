import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { DocumentDetails } from '../../../../shared/domain/documentDetails';
import { getDisplayStatus } from '../../../../shared/domain/documentStatus';
import { formatMoney } from '../../../../shared/domain/money';
import { formatAddressLine } from '../../../../shared/domain/text';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { useToday } from '../../../../shared/infrastructure/useToday';
import { Card, HeadlineAmount, ProgressBar, StatusBadge, Text } from '../../../../shared/ui';

export function SummaryCard({ details }: { details: DocumentDetails }): ReactElement {
  const { document, item, customer } = details;
  const navigation = useNavigation();
  const { locale } = useDependencies();
  const today = useToday();
  const hasBalance = item.type === 'invoice' && item.status !== 'paid';
  const formatAmount = (amount: number): string => formatMoney(amount, item.currency, locale);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Pressable
          role="link"
          disabled={!customer}
          onPress={() =>
            customer && navigation.navigate('CustomerDetail', { customerId: customer.id })
          }
          className="min-h-[44px] flex-1 justify-center gap-0.5 active:opacity-70"
        >
          <Text
            variant="headerTitle"
            tone={item.customerName === null ? 'muted' : 'default'}
            numberOfLines={3}
          >
            {item.customerName ?? 'No customer yet'}
          </Text>
          {document.serviceAddress !== '' && (
            <Text variant="secondary" numberOfLines={2}>
              {formatAddressLine(document.serviceAddress)}
            </Text>
          )}
        </Pressable>
        <StatusBadge status={getDisplayStatus(item, today)} />
      </View>
      <View accessible>
        <Text variant="secondary">{hasBalance ? 'Balance due' : 'Total'}</Text>
        <HeadlineAmount text={formatAmount(hasBalance ? item.balanceDue : item.total)} />
      </View>
      {item.amountPaid > 0 && (
        <View className="-mt-1 gap-1.5">
          <ProgressBar label="Paid so far" tone="success" progress={item.amountPaid / item.total} />
          <Text
            variant="secondary"
            isTabular
          >{`${formatAmount(item.amountPaid)} of ${formatAmount(item.total)} paid`}</Text>
        </View>
      )}
    </Card>
  );
}
