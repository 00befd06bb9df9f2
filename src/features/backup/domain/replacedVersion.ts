import { dequal } from 'dequal';
import { documentContentSchema, type Document } from '../../../shared/domain/entities/document';
import { EPOCH } from '../../../shared/domain/entities/entity';
import { isLocalWinner, mergeRecord } from './mergeRecord';

const PRINTED_FIELDS = ['number', ...documentContentSchema.keyof().options] as const;

export interface ReplacedVersion {
  current: Document;
  /** The losing version as a deleted document of its own, equal on every phone that derives it. */
  copy: Document;
  wasLocal: boolean;
}

/**
 * The issued version that merging `local` and `remote` would discard. Editing an issued document
 * advances `revisedAt`, so a winner with other content and no later `revisedAt` is not its edit.
 */
export function findReplacedVersion(local: Document, remote: Document): ReplacedVersion | null {
  const wasLocal = !isLocalWinner(local, remote);
  const loser = wasLocal ? local : remote;
  const current = mergeRecord('documents', local, remote);
  if (
    loser.status === 'draft' ||
    (current.revisedAt ?? EPOCH) > (loser.revisedAt ?? EPOCH) ||
    PRINTED_FIELDS.every(field => dequal(current[field], loser[field]))
  ) {
    return null;
  }
  const id = `${loser.id}-replaced-${Date.parse(loser.updatedAt)}`;
  return { current, copy: { ...loser, id, deleted: true, sourceQuoteId: null }, wasLocal };
}
