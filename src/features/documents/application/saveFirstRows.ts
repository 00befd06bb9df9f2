import { dequal } from 'dequal';
import { z } from 'zod';
import {
  documentListItemSchema,
  type DocumentListItem,
} from '../../../shared/domain/documentStatus';
import type { LocalState } from '../../../shared/infrastructure/store/LocalState';
import type { DocumentDependencies } from './DocumentDependencies';

const FIRST_ROW_COUNT = 20;

/** A shorter list loads whole before the first screen is drawn. */
const MIN_ITEM_COUNT = 100;

/** The top of a long list, which a launch shows while the document index loads. */
export const FIRST_ROWS_STATE: LocalState<DocumentListItem[]> = {
  id: 'firstRows',
  schema: z.array(documentListItemSchema),
  defaultValue: [],
};

export async function saveFirstRows(
  { store }: Pick<DocumentDependencies, 'store'>,
  items: readonly DocumentListItem[],
): Promise<void> {
  if (items.length < MIN_ITEM_COUNT) {
    return;
  }
  const rows = items.slice(0, FIRST_ROW_COUNT).filter(item => !item.deleted);
  if (!dequal(rows, await store.getState(FIRST_ROWS_STATE))) {
    await store.setState(FIRST_ROWS_STATE, rows);
  }
}
