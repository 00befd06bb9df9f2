import type { ReactElement } from 'react';
import { formatDate } from '../../../../shared/domain/calendarDate';
import { isExpired, type DocumentListItem } from '../../../../shared/domain/documentStatus';
import { formatMoney } from '../../../../shared/domain/money';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { useToday } from '../../../../shared/infrastructure/useToday';
import { Notice } from '../../../../shared/ui';

export function DetailNotice({ item }: { item: DocumentListItem }): ReactElement | null {
  const { locale } = useDependencies();
  const today = useToday();

  if (item.deleted) {
    return <Notice tone="warning" message="This is in Recently deleted." />;
  }
  if (item.validUntil !== null && isExpired(item, today)) {
    const advice =
      item.status === 'draft' ? 'Edit the date before you send it.' : 'It can still be accepted.';
    return (
      <Notice
        tone="warning"
        message={`This was valid until ${formatDate(item.validUntil, locale)}. ${advice}`}
      />
    );
  }
  if (item.balanceDue < 0) {
    const excess = formatMoney(-item.balanceDue, item.currency, locale);
    return (
      <Notice
        tone="warning"
        message={`Payments are ${excess} more than the total. Check whether one was recorded twice.`}
      />
    );
  }
  return null;
}
