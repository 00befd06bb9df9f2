import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { formatDate } from '../../domain/calendarDate';
import type { DocumentListItem } from '../../domain/documentStatus';
import { useDependencies } from '../../infrastructure/dependencies';
import { useToday } from '../../infrastructure/useToday';
import { GroupedList } from '../components/GroupedList';
import { DocumentRow } from './DocumentRow';

interface DocumentListProps {
  /** Newest first. */
  items: readonly DocumentListItem[];
  isCustomerShown?: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
}

function getIssueMonth(item: DocumentListItem): string {
  return item.issueDate.slice(0, 7);
}

/** Documents by month of issue. A row opens the document. */
export function DocumentList({
  isCustomerShown = true,
  ...listProps
}: DocumentListProps): ReactElement {
  const navigation = useNavigation();
  const { locale } = useDependencies();
  const today = useToday();
  const renderRow = useCallback(
    (item: DocumentListItem) => (
      <DocumentRow
        item={item}
        today={today}
        isCustomerShown={isCustomerShown}
        onPress={() => navigation.navigate('DocumentDetail', { documentId: item.id })}
      />
    ),
    [navigation, today, isCustomerShown],
  );

  function formatMonth(month: string): string {
    const isCurrentYear = month.slice(0, 4) === today.slice(0, 4);
    return formatDate(`${month}-01`, locale, isCurrentYear ? 'month' : 'monthAndYear');
  }

  return (
    <GroupedList
      {...listProps}
      getGroup={getIssueMonth}
      formatGroup={formatMonth}
      renderRow={renderRow}
    />
  );
}
