import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { formatRecentDate, toCalendarDate } from '../../../shared/domain/calendarDate';
import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import { formatMoney } from '../../../shared/domain/money';
import { compareStrings } from '../../../shared/domain/ordering';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useDocumentList } from '../../../shared/infrastructure/query/storeQueries';
import { useToday } from '../../../shared/infrastructure/useToday';
import {
  EmptyState,
  GroupedList,
  IconButton,
  ListRow,
  QueryView,
  Screen,
} from '../../../shared/ui';
import { useFocusedValue } from '../hooks/useFocusedValue';
import { useUndeleteDocument } from '../hooks/useUndeleteDocument';

function listDeletedItems(items: readonly DocumentListItem[]): DocumentListItem[] {
  return items
    .filter(item => item.deleted)
    .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt));
}

function DeletedListContent({ items }: { items: readonly DocumentListItem[] }): ReactElement {
  const navigation = useNavigation();
  const { locale } = useDependencies();
  const today = useToday();
  const undeleteDocument = useUndeleteDocument();

  return (
    <GroupedList
      items={listDeletedItems(items)}
      getGroup={item => toCalendarDate(item.updatedAt)}
      formatGroup={date => `Deleted ${formatRecentDate(date, today, locale)}`}
      renderRow={item => (
        <ListRow
          title={item.customerName ?? 'No customer yet'}
          subtitle={`${item.number} · ${formatMoney(item.total, item.currency, locale)}`}
          onPress={() => navigation.navigate('DocumentDetail', { documentId: item.id })}
          trailing={
            <IconButton
              icon={Undo}
              label={`Bring back ${item.number}`}
              variant="ghost"
              tone="primary"
              onPress={() => undeleteDocument(item)}
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          icon={Trash}
          title="Nothing here"
          message="Quotes and invoices that you delete wait here, in case you need them back."
        />
      }
    />
  );
}

const DeletedList = memo(DeletedListContent);

export function RecentlyDeletedScreen(): ReactElement {
  const { data, error, refetch } = useDocumentList();
  const items = useFocusedValue(data);
  return (
    <Screen title="Recently deleted" body={items ? 'fixed' : 'scroll'}>
      <QueryView query={{ data: items, error, refetch }}>
        {loadedItems => <DeletedList items={loadedItems} />}
      </QueryView>
    </Screen>
  );
}
