import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { formatRecentDate } from '../../../../shared/domain/calendarDate';
import type { DocumentDetails } from '../../../../shared/domain/documentDetails';
import { PAYMENT_METHOD_LABELS } from '../../../../shared/domain/entities/payment';
import { formatMoney } from '../../../../shared/domain/money';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { useToday } from '../../../../shared/infrastructure/useToday';
import { IconButton, ListGroup, ListRow, Section } from '../../../../shared/ui';
import { getPaymentTitle } from '../../domain/buildTimeline';
import { useRemovePayment } from '../../hooks/useRemovePayment';

export function PaymentList({
  details: { item, payments },
}: {
  details: DocumentDetails;
}): ReactElement {
  const { locale } = useDependencies();
  const today = useToday();
  const removePayment = useRemovePayment(item);

  return (
    <Section title="Payments">
      <ListGroup>
        {payments.map(payment => {
          const amount = formatMoney(payment.amount, item.currency, locale);
          const date = formatRecentDate(payment.date, today, locale);
          return (
            <ListRow
              key={payment.id}
              title={getPaymentTitle(payment, item)}
              subtitle={[date, PAYMENT_METHOD_LABELS[payment.method], payment.note]
                .filter(Boolean)
                .join(' · ')}
              value={amount}
              trailing={
                <IconButton
                  icon={Trash}
                  label={`Remove payment of ${amount}`}
                  variant="ghost"
                  onPress={() => removePayment(payment)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
