import { z } from 'zod';
import type { LocalState } from '../../../shared/infrastructure/store/LocalState';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';

/** The ids of the clauses that were removed from a document, which a preset does not add again. */
export function getRemovedClausesState(documentId: string): LocalState<string[]> {
  return { id: `removedClauses-${documentId}`, schema: z.array(z.string()), defaultValue: [] };
}

export function saveRemovedClauses(
  store: RecordStore,
  documentId: string,
  clauseIds: string[],
): Promise<void> {
  const state = getRemovedClausesState(documentId);
  return store.runTransaction(async transaction => {
    transaction.setState(state, [...new Set([...(await store.getState(state)), ...clauseIds])]);
  });
}
