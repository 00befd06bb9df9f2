import { memo } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import {
  describeDocumentDate,
  getDisplayStatus,
  type DocumentListItem,
} from '../../domain/documentStatus';
import { formatMoney } from '../../domain/money';
import { useDependencies } from '../../infrastructure/dependencies';
import { ListRow } from '../components/ListRow';
import { StatusBadge } from './StatusBadge';

interface DocumentRowProps {
  item: DocumentListItem;
  today: CalendarDate;
  onOpen: (documentId: string) => void;
}

export const DocumentRow = memo(function DocumentRowContent({
  item,
  today,
  onOpen,
}: DocumentRowProps) {
  const { locale } = useDependencies();
  return (
    <ListRow
      testID="document-row"
      title={item.customerName ?? 'No customer yet'}
      titleTone={item.customerName === null ? 'muted' : 'default'}
      subtitle={`${item.number} · ${describeDocumentDate(item, today, locale)}`}
      value={formatMoney(item.total, item.currency, locale)}
      accessory={<StatusBadge status={getDisplayStatus(item, today)} />}
      onPress={() => onOpen(item.id)}
    />
  );
});
