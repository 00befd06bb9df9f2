import { useRef, useState } from 'react';
import type { DocumentListItem } from '../../../../shared/domain/documentStatus';
import { formatMoney } from '../../../../shared/domain/money';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { useDialog, useToast } from '../../../../shared/ui';
import { useDocumentAllowance } from '../../../subscription';
import { saveDocument } from '../../application/saveDocument';
import { findMissingContent, type ContentErrors } from '../../domain/contentRules';
import { parseEditorValues } from '../../domain/editor/editorValues';
import type { EditorSession } from '../../infrastructure/loadEditorSession';
import { ERROR_FIELD_NAMES, type ErrorFieldName } from './useErrorFocus';
import type { EditorState } from './useEditorState';

interface EditorSaveOptions {
  session: EditorSession;
  state: EditorState;
  savedItem: DocumentListItem | null;
  isCustomerOutdated: boolean;
  contentErrors: ContentErrors;
  focusError: (name: ErrorFieldName) => void;
}

interface EditorSave {
  /** Set after an action that needs a customer and a line was refused. */
  missingContentErrors: ContentErrors;
  /** Resolves to whether the document was saved. The form keeps its values either way. */
  saveEdit: (options: { mustBeComplete: boolean }) => Promise<boolean>;
}

export function useEditorSave(options: EditorSaveOptions): EditorSave {
  const { session, state, savedItem, isCustomerOutdated, contentErrors, focusError } = options;
  const { form, values } = state;
  const dependencies = useDependencies();
  const { choose, confirm } = useDialog();
  const { showError } = useToast();
  const requestAllowance = useDocumentAllowance();
  const [isMissingContentShown, setIsMissingContentShown] = useState(false);
  const isSavingRef = useRef(false);
  const missingContent = findMissingContent({ ...values.fields, ...values.lists });

  function hasFieldError(name: ErrorFieldName): boolean {
    return name !== 'lineItems' && form.getFieldState(name).invalid;
  }

  /** Returns whether there is an error, and scrolls to the first. */
  function revealFirstError(isCompleteRequired: boolean): boolean {
    setIsMissingContentShown(isCompleteRequired);
    const errors = { ...(isCompleteRequired && missingContent), ...contentErrors };
    const name = ERROR_FIELD_NAMES.find(field => errors[field] || hasFieldError(field));
    if (name) {
      focusError(name);
    }
    return name !== undefined;
  }

  /** Asks when the saved document is no longer the version that the edit started from. */
  async function confirmReplacement(): Promise<boolean> {
    if (!savedItem || savedItem.updatedAt === state.baseUpdatedAt) {
      return true;
    }
    const total = formatMoney(savedItem.total, savedItem.currency, dependencies.locale);
    return confirm({
      title: `Replace the newer ${session.kind}?`,
      message: `${savedItem.number} changed after you started this edit, and its saved total is ${total}. Saving replaces that version with what you see here.`,
      confirmLabel: 'Replace',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  async function chooseStatus(): Promise<'keep' | 'revert' | null> {
    if (savedItem?.status !== 'sent' || !(state.isDirty || isCustomerOutdated)) {
      return 'keep';
    }
    return choose({
      title: `This ${session.kind} was already sent`,
      message: 'Keep it as sent, marked as revised, or make it a draft until you send it again.',
      options: [
        { value: 'keep', label: 'Keep as sent' },
        { value: 'revert', label: 'Revert to draft' },
      ],
    });
  }

  async function validateAndSave(mustBeComplete: boolean): Promise<boolean> {
    const content = parseEditorValues(values, dependencies.locale);
    // `trigger` renders every field, so it runs only when it has a message to show or to clear.
    if (!content || ERROR_FIELD_NAMES.some(hasFieldError)) {
      await form.trigger();
    }
    if (revealFirstError(mustBeComplete) || !content || !(await confirmReplacement())) {
      return false;
    }
    const statusChoice = await chooseStatus();
    const staysIssued = statusChoice === 'keep' && savedItem && savedItem.status !== 'draft';
    if (!statusChoice || (staysIssued && revealFirstError(true))) {
      return false;
    }
    if (!savedItem && !(await requestAllowance())) {
      return false;
    }
    await saveDocument(dependencies, {
      id: session.documentId,
      kind: session.kind,
      content,
      shouldRevertToDraft: statusChoice === 'revert',
      expectedUpdatedAt: savedItem?.updatedAt,
    });
    const item = (await dependencies.store.getDocumentIndex()).findItem(session.documentId);
    state.setBaseline({ values, updatedAt: item?.updatedAt ?? null });
    // Not awaited: the document is stored, and `clearAutosave` never rejects.
    state.clearAutosave();
    return true;
  }

  async function saveEdit({ mustBeComplete }: { mustBeComplete: boolean }): Promise<boolean> {
    if (isSavingRef.current) {
      return false;
    }
    isSavingRef.current = true;
    try {
      return await validateAndSave(mustBeComplete);
    } catch (error) {
      showError(error, "Couldn't save. Your changes are still here, so try again.");
      return false;
    } finally {
      isSavingRef.current = false;
    }
  }

  return { missingContentErrors: isMissingContentShown ? missingContent : {}, saveEdit };
}
