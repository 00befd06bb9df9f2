import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import type { Customer } from '../../../shared/domain/entities/customer';
import { formatMoney } from '../../../shared/domain/money';
import { calculateReceivables } from '../../../shared/domain/receivables';
import { formatAddressLine } from '../../../shared/domain/text';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useToday } from '../../../shared/infrastructure/useToday';
import { ActionTile, Avatar, Card, Notice, Text, useOpenUrl } from '../../../shared/ui';
import { createEmailUrl, createPhoneUrl } from '../domain/contactLinks';

interface CustomerHeaderProps {
  customer: Customer;
  items: readonly DocumentListItem[];
  onEdit: () => void;
}

export function CustomerHeader({ customer, items, onEdit }: CustomerHeaderProps): ReactElement {
  const { locale } = useDependencies();
  const openUrl = useOpenUrl();
  const receivables = calculateReceivables(items, useToday());
  const contactLines = [
    formatAddressLine(customer.billingAddress),
    customer.phone,
    customer.email,
  ].filter(Boolean);
  const contactActions = [
    { label: 'Call', icon: Phone, url: createPhoneUrl('tel', customer.phone) },
    { label: 'Text', icon: MessageSquare, url: createPhoneUrl('sms', customer.phone) },
    { label: 'E-mail', icon: Mail, url: createEmailUrl(customer.email) },
  ];

  return (
    <View className="gap-3 pt-0.5">
      {customer.archived && (
        <Notice message="Archived: this customer isn't offered on new documents." />
      )}
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Avatar name={customer.name} />
          <Text role="heading" variant="headerTitle" numberOfLines={4} className="flex-1">
            {customer.name}
          </Text>
        </View>
        {contactLines.length > 0 && (
          <Text variant="label" weight="regular" tone="muted" selectable numberOfLines={6}>
            {contactLines.join('\n')}
          </Text>
        )}
        <View className="border-t border-border pt-3">
          <Text variant="secondary">Owes you</Text>
          {receivables.length === 0 && <Text variant="amountMedium">Nothing</Text>}
          {receivables.map(({ currency, owed, overdue }) => (
            <View
              key={currency}
              className="flex-row flex-wrap items-baseline justify-between gap-x-3"
            >
              <Text variant="amountMedium">{formatMoney(owed, currency, locale)}</Text>
              {overdue > 0 && (
                <Text
                  variant="label"
                  tone="destructive"
                  isTabular
                >{`${formatMoney(overdue, currency, locale)} overdue`}</Text>
              )}
            </View>
          ))}
        </View>
      </Card>
      <View className="flex-row flex-wrap gap-2">
        {contactActions.map(({ label, icon, url }) => (
          <ActionTile
            key={label}
            label={label}
            icon={icon}
            isDisabled={url === null}
            onPress={() => url && openUrl(url)}
          />
        ))}
        <ActionTile label="Edit" icon={Pencil} onPress={onEdit} />
      </View>
    </View>
  );
}
