import { toCalendarDate } from '../../../shared/domain/calendarDate';
import { createId } from '../../../shared/domain/createId';
import { copyContent, createDefaultDates, getDocumentKind } from '../domain/createDocument';
import type { DocumentDependencies } from './DocumentDependencies';
import { insertDraft } from './insertDraft';

/** Resolves with the id of a new draft that has today's dates and no history, payments or links. */
export function duplicateDocument(
  dependencies: DocumentDependencies,
  documentId: string,
): Promise<string> {
  const { store, clock } = dependencies;
  return store.runTransaction(async transaction => {
    const document = await store.getRecord('documents', documentId);
    const kind = getDocumentKind(document);
    const dates = createDefaultDates(kind, toCalendarDate(clock.getNow()));
    const id = createId();
    await insertDraft(dependencies, transaction, {
      id,
      kind,
      content: { ...copyContent(document), ...dates },
    });
    return id;
  });
}
