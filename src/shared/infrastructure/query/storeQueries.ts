import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CollectionName, Records } from '../../domain/collections';
import type { DocumentDetails } from '../../domain/documentDetails';
import type { DocumentListItem } from '../../domain/documentStatus';
import { BUSINESS_ID, type Business } from '../../domain/entities/business';
import { RATES_ID, type Rates } from '../../domain/entities/rates';
import { useDependencies } from '../dependencies';
import { loadDocumentDetails } from '../store/loadDocumentDetails';
import type { LocalState } from '../store/LocalState';
import type { CachedCollectionName } from '../store/RecordCache';
import { queryKeys } from './queryKeys';

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string,
): UseQueryResult<Records[Name]> {
  const { store } = useDependencies();
  return useQuery({
    queryKey: queryKeys.record(name, id),
    queryFn: () => store.getRecord(name, id),
  });
}

/** The records of a collection that are not deleted. */
export function useLiveRecords<Name extends CachedCollectionName>(
  name: Name,
): UseQueryResult<Records[Name][]> {
  const { store } = useDependencies();
  return useQuery({
    queryKey: queryKeys.collection(name),
    queryFn: async () => (await store.listRecords(name)).filter(record => !record.deleted),
  });
}

export function useBusiness(): UseQueryResult<Business> {
  return useRecord('business', BUSINESS_ID);
}

export function useRates(): UseQueryResult<Rates> {
  return useRecord('rates', RATES_ID);
}

export function useLocalState<Value>(state: LocalState<Value>): UseQueryResult<Value> {
  const { store } = useDependencies();
  return useQuery({ queryKey: queryKeys.state(state.id), queryFn: () => store.getState(state) });
}

/** Every document, deleted ones too, newest first. */
export function useDocumentList(): UseQueryResult<readonly DocumentListItem[]> {
  const { store } = useDependencies();
  return useQuery({
    queryKey: queryKeys.documentView('list'),
    queryFn: async () => (await store.getDocumentIndex()).listItems(),
  });
}

export function useDocumentDetails(documentId: string): UseQueryResult<DocumentDetails> {
  const { store } = useDependencies();
  return useQuery({
    queryKey: queryKeys.documentView('details', documentId),
    queryFn: () => loadDocumentDetails(store, documentId),
  });
}
