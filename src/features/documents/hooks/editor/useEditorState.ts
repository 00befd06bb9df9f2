import { zodResolver } from '@hookform/resolvers/zod';
import { dequal } from 'dequal';
import { useEffect, useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import {
  createFieldsSchema,
  type EditorFields,
  type EditorLists,
  type EditorValues,
  type ParsedFields,
} from '../../domain/editor/editorValues';
import { isDraftDirty, type SheetDraft } from '../../domain/editor/unsavedEdit';
import type { EditorSession } from '../../infrastructure/loadEditorSession';
import { useAutosave } from './useAutosave';

export type EditorForm = UseFormReturn<EditorFields, unknown, ParsedFields>;

export type EditorSheet = SheetDraft | { type: 'saveAsPreset' | 'clausePicker' };

export interface EditorState {
  form: EditorForm;
  values: EditorValues;
  setLists: Dispatch<SetStateAction<EditorLists>>;
  setSheet: Dispatch<SetStateAction<EditorSheet | null>>;
  isDirty: boolean;
  hasAutosaveFailed: boolean;
  /** The `updatedAt` of the saved document that the edit started from, or `null` without one. */
  baseUpdatedAt: string | null;
  setBaseline: (baseline: { values: EditorValues; updatedAt: string | null }) => void;
  clearAutosave: () => Promise<void>;
}

function findDirtyDraft(sheet: EditorSheet | null): SheetDraft | null {
  if (!sheet) {
    return null;
  }
  switch (sheet.type) {
    case 'saveAsPreset':
    case 'clausePicker':
      return null;
    default:
      return isDraftDirty(sheet) ? sheet : null;
  }
}

/**
 * `state` keeps its identity while only `sheet` changes. The lists stay outside the form, which
 * deep-copies its values and would render every line.
 */
export function useEditorState(session: EditorSession): {
  state: EditorState;
  sheet: EditorSheet | null;
} {
  const { documentId, kind, recoveredEdit } = session;
  const { locale } = useDependencies();
  const initialValues = recoveredEdit?.values ?? session.baseline;
  const [baseline, setBaseline] = useState({
    values: session.baseline,
    updatedAt: recoveredEdit ? recoveredEdit.baseUpdatedAt : (session.savedItem?.updatedAt ?? null),
  });
  const baseUpdatedAt = baseline.updatedAt;
  const [lists, setLists] = useState(initialValues.lists);
  const [sheet, setSheet] = useState<EditorSheet | null>(recoveredEdit?.sheetDraft ?? null);
  const form = useForm<EditorFields, unknown, ParsedFields>({
    defaultValues: initialValues.fields,
    mode: 'onChange',
    resolver: (fields, context, options) =>
      zodResolver(createFieldsSchema(fields, locale))(fields, context, options),
  });
  const watchedFields = useWatch({ control: form.control });
  const values = useMemo(
    () => ({ fields: { ...initialValues.fields, ...watchedFields }, lists }),
    [initialValues, watchedFields, lists],
  );

  // Recovered text may be invalid.
  const { trigger } = form;
  useEffect(() => {
    if (recoveredEdit) {
      trigger();
    }
  }, [trigger, recoveredEdit]);

  const isDirty = useMemo(() => !dequal(values, baseline.values), [values, baseline]);
  const sheetDraft = findDirtyDraft(sheet);
  const unsavedEdit = useMemo(
    () => (isDirty || sheetDraft ? { documentId, kind, baseUpdatedAt, values, sheetDraft } : null),
    [documentId, kind, baseUpdatedAt, values, isDirty, sheetDraft],
  );
  const { hasFailed: hasAutosaveFailed, clearAutosave } = useAutosave(documentId, unsavedEdit);

  const state = useMemo(
    () => ({
      form,
      values,
      setLists,
      setSheet,
      isDirty,
      hasAutosaveFailed,
      baseUpdatedAt,
      setBaseline,
      clearAutosave,
    }),
    [form, values, isDirty, hasAutosaveFailed, baseUpdatedAt, clearAutosave],
  );
  return { state, sheet };
}
