import { useCallback, useEffect, useRef, useState } from 'react';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import type { UnsavedEdit } from '../../domain/editor/unsavedEdit';
import { writeUnsavedEdit } from '../../infrastructure/unsavedEdits';

const AUTOSAVE_DELAY_MS = 500;

interface Autosave {
  hasFailed: boolean;
  /** Cancels the pending write and removes the stored edit. */
  clearAutosave: () => Promise<void>;
}

/**
 * Stores `edit`, or its removal when it is `null`, within `AUTOSAVE_DELAY_MS` of each change, and
 * at once when the app goes to the background or the editor unmounts. `edit` must be memoized.
 */
export function useAutosave(documentId: string, edit: UnsavedEdit | null): Autosave {
  const { store, lifecycle } = useDependencies();
  const [hasFailed, setHasFailed] = useState(false);
  const latestEditRef = useRef(edit);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isStoredRef = useRef(true);

  const flushEdit = useCallback(async () => {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    if (isStoredRef.current) {
      return;
    }
    isStoredRef.current = true;
    try {
      await writeUnsavedEdit(store, documentId, latestEditRef.current);
      setHasFailed(false);
    } catch {
      isStoredRef.current = false;
      setHasFailed(true);
    }
  }, [store, documentId]);

  // A running timer is not restarted, so continuous typing cannot postpone the write.
  useEffect(() => {
    if (edit !== latestEditRef.current) {
      latestEditRef.current = edit;
      isStoredRef.current = false;
      timerRef.current ??= setTimeout(flushEdit, AUTOSAVE_DELAY_MS);
    }
  }, [edit, flushEdit]);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(flushEdit);
    return () => {
      unsubscribe();
      flushEdit();
    };
  }, [lifecycle, flushEdit]);

  const clearAutosave = useCallback(() => {
    latestEditRef.current = null;
    isStoredRef.current = false;
    return flushEdit();
  }, [flushEdit]);

  return { hasFailed, clearAutosave };
}
