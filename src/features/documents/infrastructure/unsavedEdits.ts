import { z } from 'zod';
import type { Dependencies } from '../../../shared/infrastructure/dependencies';
import type { LocalState } from '../../../shared/infrastructure/store/LocalState';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';
import { isEditSaved, unsavedEditSchema, type UnsavedEdit } from '../domain/editor/unsavedEdit';

/** One entry per document, newest first, so that editing another document overwrites nothing. */
const UNSAVED_EDITS_STATE: LocalState<UnsavedEdit[]> = {
  id: 'unsavedEdits',
  schema: z.array(unsavedEditSchema),
  defaultValue: [],
};

/** Replaces the entry of `documentId` with `edit`, or removes it when `edit` is `null`. */
export function writeUnsavedEdit(
  store: RecordStore,
  documentId: string,
  edit: UnsavedEdit | null,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const edits = await store.getState(UNSAVED_EDITS_STATE);
    const otherEdits = edits.filter(other => other.documentId !== documentId);
    if (edit) {
      transaction.setState(UNSAVED_EDITS_STATE, [edit, ...otherEdits]);
    } else if (otherEdits.length < edits.length) {
      transaction.setState(UNSAVED_EDITS_STATE, otherEdits);
    }
  });
}

/** Newest first. Leaves out edits of deleted documents and edits that equal the saved document. */
export async function listUnsavedEdits({
  store,
  locale,
}: Pick<Dependencies, 'store' | 'locale'>): Promise<UnsavedEdit[]> {
  const edits = await store.getState(UNSAVED_EDITS_STATE);
  const documents = await store.findRecords(
    'documents',
    edits.map(edit => edit.documentId),
  );
  return edits.filter(edit => {
    const document = documents.find(({ id }) => id === edit.documentId);
    return !document || (!document.deleted && !isEditSaved(edit, document, locale));
  });
}
