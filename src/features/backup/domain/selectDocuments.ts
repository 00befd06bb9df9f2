import type { Document } from '../../../shared/domain/entities/document';
import type { Entity } from '../../../shared/domain/entities/entity';

/** Narrows a batch of any collection to its documents, the only records that have a number. */
export function selectDocuments(records: readonly Entity[]): Document[] {
  return records.filter((record): record is Document => 'number' in record);
}
