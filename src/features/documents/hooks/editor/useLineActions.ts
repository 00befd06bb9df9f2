import { useCallback } from 'react';
import { createId } from '../../../../shared/domain/createId';
import type { LineItem } from '../../../../shared/domain/entities/lineItem';
import type { Rates } from '../../../../shared/domain/entities/rates';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { reorderLines } from '../../domain/editor/lineEdits';
import { createLineFields, createNewLineFields } from '../../domain/editor/lineFields';
import type { EditorState } from './useEditorState';

interface LineActions {
  addLine: (sectionId: string | null) => void;
  editLine: (line: LineItem) => void;
  setLineOrder: (lineItems: LineItem[]) => void;
}

/** The functions keep their identity, so that memoized lines skip rendering. */
export function useLineActions({ setLists, setSheet }: EditorState, rates: Rates): LineActions {
  const { locale } = useDependencies();

  const addLine = useCallback(
    (sectionId: string | null) => {
      const fields = createNewLineFields(sectionId, rates, locale);
      setSheet({ type: 'line', lineId: createId(), initialFields: fields, fields });
    },
    [setSheet, rates, locale],
  );

  const editLine = useCallback(
    (line: LineItem) => {
      const fields = createLineFields(line, locale);
      setSheet({ type: 'line', lineId: line.id, initialFields: fields, fields });
    },
    [setSheet, locale],
  );

  const setLineOrder = useCallback(
    (lineItems: LineItem[]) => {
      const orderedIds = lineItems.map(line => line.id);
      setLists(lists => reorderLines(lists, orderedIds));
    },
    [setLists],
  );

  return { addLine, editLine, setLineOrder };
}
