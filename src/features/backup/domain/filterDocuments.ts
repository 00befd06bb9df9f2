import type { Document } from '../../../shared/domain/entities/document';
import type { Entity } from '../../../shared/domain/entities/entity';

export function filterDocuments(records: readonly Entity[]): Document[] {
  return records.filter((record): record is Document => 'number' in record);
}
