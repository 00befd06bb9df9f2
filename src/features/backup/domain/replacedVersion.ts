import { dequal } from 'dequal';
import { documentContentSchema, type Document } from '../../../shared/domain/entities/document';
import { EPOCH } from '../../../shared/domain/entities/entity';
import { shouldKeepLocal, mergeRecord } from './mergeRecord';

const PRINTED_FIELDS = ['number', ...documentContentSchema.keyof().options] as const;

export interface ReplacedVersion {
  current: Document;
  /** The losing version as a deleted document of its own, equal on every phone that derives it. */
  copy: Document;
  wasLocal: boolean;
}

/**
 * The issued version that merging `local` and `remote` would discard. Editing an issued document
 * advances `revisedAt`, so a version with other content and no later `revisedAt` is not its edit.
 */
export function findReplacedVersion(local: Document, remote: Document): ReplacedVersion | null {
  const wasLocal = !shouldKeepLocal(local, remote);
  const replaced = wasLocal ? local : remote;
  const current = mergeRecord('documents', local, remote);
  if (
    replaced.status === 'draft' ||
    (current.revisedAt ?? EPOCH) > (replaced.revisedAt ?? EPOCH) ||
    PRINTED_FIELDS.every(field => dequal(current[field], replaced[field]))
  ) {
    return null;
  }
  const id = `${replaced.id}-replaced-${Date.parse(replaced.updatedAt)}`;
  return { current, copy: { ...replaced, id, deleted: true, sourceQuoteId: null }, wasLocal };
}
