import { toCalendarDate } from '../../../shared/domain/calendarDate';
import { createId } from '../../../shared/domain/createId';
import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import type { DocumentKind } from '../../../shared/domain/entities/document';
import type { Rates } from '../../../shared/domain/entities/rates';
import { UserFacingError } from '../../../shared/domain/errors';
import type { DocumentEditorParams } from '../../../shared/ui/routes';
import type { DocumentDependencies } from '../application/DocumentDependencies';
import { copyContent, createEmptyContent, getDocumentKind } from '../domain/createDocument';
import { createEditorValues, type EditorValues } from '../domain/editor/editorValues';
import type { UnsavedEdit } from '../domain/editor/unsavedEdit';
import { listUnsavedEdits } from './unsavedEdits';

export interface EditorSession {
  documentId: string;
  kind: DocumentKind;
  rates: Rates;
  /** `null` for a document that was never saved. */
  savedItem: DocumentListItem | null;
  /** The values that count as unchanged. */
  baseline: EditorValues;
  recoveredEdit: UnsavedEdit | null;
}

async function createSession(
  { store, clock, locale }: DocumentDependencies,
  kind: DocumentKind,
  customerId?: string,
): Promise<EditorSession> {
  const customer = customerId ? await store.findRecord('customers', customerId) : null;
  const content = {
    ...createEmptyContent(kind, await store.getBusiness(), toCalendarDate(clock.getNow())),
    ...(customer && { customerId: customer.id, serviceAddress: customer.billingAddress }),
  };
  return {
    documentId: createId(),
    kind,
    rates: await store.getRates(),
    savedItem: null,
    baseline: createEditorValues(content, locale),
    recoveredEdit: null,
  };
}

async function loadSavedSession(
  { store, locale }: DocumentDependencies,
  documentId: string,
): Promise<EditorSession> {
  const document = await store.getRecord('documents', documentId);
  return {
    documentId,
    kind: getDocumentKind(document),
    rates: await store.getRates(),
    savedItem: (await store.getDocumentIndex()).findItem(documentId),
    baseline: createEditorValues(copyContent(document), locale),
    recoveredEdit: null,
  };
}

/** An unsaved edit does not block deleting its customer, so the reference may be stale. */
async function removeDeletedCustomer(
  { store }: DocumentDependencies,
  edit: UnsavedEdit,
): Promise<UnsavedEdit> {
  const { fields, lists } = edit.values;
  const customer = await store.findRecord('customers', fields.customerId ?? '');
  return customer?.deleted
    ? { ...edit, values: { fields: { ...fields, customerId: null }, lists } }
    : edit;
}

async function recoverSession(
  dependencies: DocumentDependencies,
  edit: UnsavedEdit,
): Promise<EditorSession> {
  const { documentId, kind } = edit;
  const isSaved = (await dependencies.store.getDocumentIndex()).findItem(documentId) !== null;
  const session = isSaved
    ? await loadSavedSession(dependencies, documentId)
    : await createSession(dependencies, kind);
  return { ...session, documentId, recoveredEdit: await removeDeletedCustomer(dependencies, edit) };
}

/** Mode `edit` also resumes an unsaved edit of its document; `recover` resumes the newest one. */
export async function loadEditorSession(
  dependencies: DocumentDependencies,
  params: DocumentEditorParams,
): Promise<EditorSession> {
  if (params.mode === 'create') {
    return createSession(dependencies, params.kind, params.customerId);
  }
  const edits = await listUnsavedEdits(dependencies);
  if (params.mode === 'edit') {
    const edit = edits.find(({ documentId }) => documentId === params.documentId);
    return edit
      ? recoverSession(dependencies, edit)
      : loadSavedSession(dependencies, params.documentId);
  }
  if (!edits[0]) {
    throw new UserFacingError(
      'loadEditorSession: mode "recover" expected an unsaved edit, found none',
      'There are no unsaved changes to bring back.',
    );
  }
  return recoverSession(dependencies, edits[0]);
}
