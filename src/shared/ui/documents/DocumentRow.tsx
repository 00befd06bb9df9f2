import type { ReactElement } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import {
  describeDocumentDate,
  getDisplayStatus,
  getDocumentTitle,
  type DocumentListItem,
} from '../../domain/documentStatus';
import { formatMoney } from '../../domain/money';
import { useDependencies } from '../../infrastructure/dependencies';
import { ListRow } from '../components/ListRow';
import { StatusBadge } from './StatusBadge';

interface DocumentRowProps {
  item: DocumentListItem;
  today: CalendarDate;
  /** On a customer's own page, the row is titled by the document instead. */
  isCustomerShown: boolean;
  onPress: () => void;
}

export function DocumentRow({
  item,
  today,
  isCustomerShown,
  onPress,
}: DocumentRowProps): ReactElement {
  const { locale } = useDependencies();
  const date = describeDocumentDate(item, today, locale);
  const text = isCustomerShown
    ? { title: item.customerName ?? 'No customer yet', subtitle: `${item.number} · ${date}` }
    : { title: `${getDocumentTitle(item)} ${item.number}`, subtitle: date };
  return (
    <ListRow
      {...text}
      testID="document-row"
      titleTone={item.customerName === null ? 'muted' : 'default'}
      value={formatMoney(item.total, item.currency, locale)}
      accessory={<StatusBadge status={getDisplayStatus(item, today)} />}
      onPress={onPress}
    />
  );
}
