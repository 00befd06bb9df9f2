import type { QueryKey } from '@tanstack/react-query';
import type { CollectionName } from '../../domain/collections';
import type { StoreChange } from '../store/ChangePublisher';

/** The collections that a document's status, balance and customer name derive from. */
const DOCUMENT_SOURCES: CollectionName[] = ['documents', 'payments', 'customers'];

export const queryKeys = {
  collection: (name: CollectionName) => ['records', name] as const,
  record: (name: CollectionName, id: string) => ['records', name, id] as const,
  state: (id: string) => ['state', id] as const,
  unreadableRecords: () => ['unreadableRecords'] as const,
  /** Any read that derives from documents, payments or customers. */
  documentView: (...parts: (string | number)[]) => ['documentViews', ...parts] as const,
  /** Any read that a store write does not outdate, such as a rendered PDF or the app store's plan. */
  external: (...parts: unknown[]) => ['external', ...parts] as const,
};

export function listOutdatedKeys({ collections, stateIds }: StoreChange): QueryKey[] {
  const hasDocumentChange = collections.some(name => DOCUMENT_SOURCES.includes(name));
  return [
    queryKeys.unreadableRecords(),
    ...collections.map(name => queryKeys.collection(name)),
    ...stateIds.map(id => queryKeys.state(id)),
    ...(hasDocumentChange ? [queryKeys.documentView()] : []),
  ];
}
