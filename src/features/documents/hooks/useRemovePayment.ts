import { formatDate } from '../../../shared/domain/calendarDate';
import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import type { Payment } from '../../../shared/domain/entities/payment';
import { formatMoney } from '../../../shared/domain/money';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction, useDialog } from '../../../shared/ui';
import { removePayment } from '../application/removePayment';

/** Returns a function that asks, and then removes one of the document's payments. */
export function useRemovePayment(item: DocumentListItem): (payment: Payment) => Promise<void> {
  const dependencies = useDependencies();
  const { locale } = dependencies;
  const { confirm } = useDialog();
  const runAction = useAction();
  return async payment => {
    const isConfirmed = await confirm({
      title: 'Remove this payment?',
      message: `The ${formatMoney(payment.amount, item.currency, locale)} from ${formatDate(payment.date, locale)} will count as not paid.`,
      confirmLabel: 'Remove payment',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => removePayment(dependencies, payment.id), 'Payment removed');
    }
  };
}
