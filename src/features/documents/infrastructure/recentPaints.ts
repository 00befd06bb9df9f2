import { z } from 'zod';
import type { LocalState } from '../../../shared/infrastructure/store/LocalState';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';
import {
  addRecentPaint,
  paintDetailsSchema,
  type PaintDetails,
} from '../domain/editor/paintDetails';

export const RECENT_PAINTS_STATE: LocalState<PaintDetails[]> = {
  id: 'recentPaints',
  schema: z.array(paintDetailsSchema),
  defaultValue: [],
};

export function saveRecentPaint(store: RecordStore, paint: PaintDetails): Promise<void> {
  return store.runTransaction(async transaction => {
    const recentPaints = await store.getState(RECENT_PAINTS_STATE);
    transaction.setState(RECENT_PAINTS_STATE, addRecentPaint(recentPaints, paint));
  });
}
