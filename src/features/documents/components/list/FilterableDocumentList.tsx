import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DocumentListItem } from '../../../../shared/domain/documentStatus';
import { useToday } from '../../../../shared/infrastructure/useToday';
import { DocumentList, LoadingState, SearchField } from '../../../../shared/ui';
import { BackupNotice } from '../../../backup';
import { EMPTY_FILTER, filterDocuments } from '../../domain/filterDocuments';
import { FilterChips } from './FilterChips';
import { NoResults } from './NoResults';
import { OwedBanner } from './OwedBanner';

interface FilterableDocumentListProps {
  items: readonly DocumentListItem[];
  /** Whether `items` is only the top of the list so far. */
  isLoading: boolean;
}

export const FilterableDocumentList = memo(function FilterableDocumentListContent({
  items,
  isLoading,
}: FilterableDocumentListProps): ReactElement {
  const today = useToday();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const matches = useMemo(() => filterDocuments(items, filter, today), [items, filter, today]);

  return (
    <DocumentList
      items={matches}
      header={
        <View className="-mb-1 gap-3 pt-0.5">
          <BackupNotice />
          <OwedBanner items={items} isLoading={isLoading} onFilter={setFilter} />
          <SearchField
            label="Search documents"
            placeholder="Customer or number"
            value={filter.query}
            onChange={query => setFilter({ ...filter, query })}
          />
          <FilterChips filter={filter} onChange={setFilter} />
        </View>
      }
      emptyState={
        isLoading ? (
          <LoadingState />
        ) : (
          <NoResults filter={filter} onClear={() => setFilter(EMPTY_FILTER)} />
        )
      }
    />
  );
});
