import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { DocumentListItem } from '../../../../shared/domain/documentStatus';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { queryKeys } from '../../../../shared/infrastructure/query/queryKeys';
import type { DocumentEditorParams } from '../../../../shared/ui/routes';
import { isSnapshotOutdated } from '../../domain/reviseDocument';
import { loadEditorSession, type EditorSession } from '../../infrastructure/loadEditorSession';

/** Loads once per editor: later store writes change neither the id nor the initial values. */
export function useEditorSession(params: DocumentEditorParams): UseQueryResult<EditorSession> {
  const dependencies = useDependencies();
  const editorId = useId();
  return useQuery({
    queryKey: queryKeys.external('editorSession', editorId),
    queryFn: () => loadEditorSession(dependencies, params),
  });
}

/** The stored document's current list item, or `null` until its first save. */
export function useSavedItem({ documentId, savedItem }: EditorSession): DocumentListItem | null {
  const { store } = useDependencies();
  return useQuery({
    queryKey: queryKeys.documentView('editorItem', documentId),
    queryFn: async () => (await store.getDocumentIndex()).findItem(documentId),
    initialData: savedItem,
  }).data;
}

/** Whether saving would replace the name or address that the document prints for `customerId`. */
export function useIsCustomerOutdated(documentId: string, customerId: string | null): boolean {
  const { store } = useDependencies();
  const { data: outdatedCustomerId } = useQuery({
    queryKey: queryKeys.documentView('outdatedCustomerId', documentId),
    queryFn: async () => {
      const document = await store.findRecord('documents', documentId);
      const customer = await store.findRecord('customers', document?.customerId ?? '');
      return document && isSnapshotOutdated(document, customer) ? document.customerId : null;
    },
    // The usual result, which then causes no second render.
    placeholderData: null,
  });
  return customerId !== null && customerId === outdatedCustomerId;
}
