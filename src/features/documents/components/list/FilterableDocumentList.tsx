import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DocumentListItem } from '../../../../shared/domain/documentStatus';
import { useToday } from '../../../../shared/infrastructure/useToday';
import { DocumentList, SearchField } from '../../../../shared/ui';
import { BackupNotice } from '../../../backup';
import { EMPTY_FILTER, filterDocuments } from '../../domain/filterDocuments';
import { FilterChips } from './FilterChips';
import { NoResults } from './NoResults';
import { OwedBanner } from './OwedBanner';

interface FilterableDocumentListProps {
  items: readonly DocumentListItem[];
  businessCurrency: string;
}

export function FilterableDocumentList({
  items,
  businessCurrency,
}: FilterableDocumentListProps): ReactElement {
  const today = useToday();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => filterDocuments(items, appliedFilter, today),
    [items, appliedFilter, today],
  );

  return (
    <DocumentList
      items={matches}
      header={
        <View className="-mb-1 gap-3 pt-0.5">
          <BackupNotice />
          <OwedBanner items={items} businessCurrency={businessCurrency} onFilter={setFilter} />
          <SearchField
            label="Search documents"
            placeholder="Customer or number"
            value={filter.query}
            onChange={query => setFilter({ ...filter, query })}
          />
          <FilterChips filter={filter} onChange={setFilter} />
        </View>
      }
      emptyState={<NoResults filter={appliedFilter} onClear={() => setFilter(EMPTY_FILTER)} />}
    />
  );
}
