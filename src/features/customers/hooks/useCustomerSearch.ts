import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Customer } from '../../../shared/domain/entities/customer';
import { useLiveRecords } from '../../../shared/infrastructure/query/storeQueries';
import { indexCustomers, searchCustomers } from '../domain/customerSearch';

interface CustomerSearch {
  customersQuery: UseQueryResult<Customer[]>;
  matches: Customer[];
}

export function useCustomerSearch(query: string, isArchived: boolean): CustomerSearch {
  const customersQuery = useLiveRecords('customers');
  const entries = useMemo(() => indexCustomers(customersQuery.data ?? []), [customersQuery.data]);
  const matches = useMemo(
    () => searchCustomers(entries, query, isArchived),
    [entries, query, isArchived],
  );
  return { customersQuery, matches };
}
