import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useDocumentList, useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import { FIRST_ROWS_STATE, saveFirstRows } from '../application/saveFirstRows';
import { useFocusedValue } from './useFocusedValue';

interface DocumentsWithFirstRows {
  listQuery: Pick<UseQueryResult<readonly DocumentListItem[]>, 'data' | 'error' | 'refetch'>;
  /** `false` while `listQuery.data` holds only the first rows. */
  isComplete: boolean;
}

/** The document list, led by the rows saved from last time, so that a long list launches at once. */
export function useDocumentsWithFirstRows(): DocumentsWithFirstRows {
  const dependencies = useDependencies();
  const { data: firstRows } = useLocalState(FIRST_ROWS_STATE);
  const { data: items, error, refetch } = useDocumentList();

  useEffect(() => {
    if (items) {
      // A failure only makes the next launch slower, or its first moment out of date.
      saveFirstRows(dependencies, items).catch(() => undefined);
    }
  }, [dependencies, items]);

  const shownItems = useFocusedValue(items);
  const placeholder = firstRows?.length && !error ? firstRows : undefined;
  return {
    listQuery: { data: shownItems ?? placeholder, error, refetch },
    isComplete: shownItems !== undefined,
  };
}
