import type { DocumentListItem } from '../../../shared/domain/documentStatus';
import type { Document } from '../../../shared/domain/entities/document';

/** Whether `document` is an unpublished draft whose number a merge also gave to one of `items`. */
export function needsNewNumber(document: Document, items: readonly DocumentListItem[]): boolean {
  return (
    document.status === 'draft' &&
    !document.isNumberPublished &&
    items.some(item => item.number === document.number && item.id !== document.id)
  );
}
