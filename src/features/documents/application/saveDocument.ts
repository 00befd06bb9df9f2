import type { DocumentContent, DocumentKind } from '../../../shared/domain/entities/document';
import { UserFacingError } from '../../../shared/domain/errors';
import { findContentErrors, findMissingContent } from '../domain/contentRules';
import { revertToDraft, reviseDocument } from '../domain/reviseDocument';
import { assertNoContentErrors } from './assertNoContentErrors';
import type { DocumentDependencies } from './DocumentDependencies';
import { insertDraft } from './insertDraft';

interface SaveDocumentRequest {
  /** Chosen when the editor opens, so that saving twice makes one document. */
  id: string;
  kind: DocumentKind;
  content: DocumentContent;
  shouldRevertToDraft?: boolean;
  /** When set, the save is refused if the stored document has another `updatedAt`. */
  expectedUpdatedAt?: string;
}

/** Creates and numbers the document on its first save, and applies an edit afterwards. */
export function saveDocument(
  dependencies: DocumentDependencies,
  request: SaveDocumentRequest,
): Promise<void> {
  const { store, clock, locale } = dependencies;
  const { id, kind, content, expectedUpdatedAt } = request;
  return store.runTransaction(async transaction => {
    const savedItem = (await store.getDocumentIndex()).findItem(id);
    assertNoContentErrors(findContentErrors(content, savedItem, locale));
    if (!savedItem) {
      return insertDraft(dependencies, transaction, { id, kind, content });
    }
    const document = await store.getRecord('documents', id);
    if (expectedUpdatedAt && document.updatedAt !== expectedUpdatedAt) {
      throw new UserFacingError(
        `saveDocument: expected updatedAt "${expectedUpdatedAt}", found "${document.updatedAt}"`,
        `This ${kind} just changed. Your changes are still here, so save again.`,
      );
    }
    const customer = await store.findRecord('customers', content.customerId ?? '');
    const revised = reviseDocument(document, content, customer, clock.getNow());
    const edited = request.shouldRevertToDraft ? revertToDraft(revised) : revised;
    if (edited.status !== 'draft') {
      assertNoContentErrors(findMissingContent(content));
    }
    // An unchanged document keeps its `updatedAt`, so another phone's edit stays newer.
    if (edited !== document) {
      transaction.saveRecord('documents', edited);
    }
  });
}
