import { z } from 'zod';
import { isAtFreeLimit } from '../../domain/freeLimit';
import type { LocalState } from './LocalState';
import type { RecordStore } from './RecordStore';

const entitlementSchema = z.object({
  isPro: z.boolean(),
  expiresAt: z.string().nullable(),
  checkedAt: z.string().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** The app store's last answer. It stands until the app store answers otherwise. */
export const ENTITLEMENT_STATE: LocalState<Entitlement> = {
  id: 'entitlement',
  schema: entitlementSchema,
  defaultValue: { isPro: false, expiresAt: null, checkedAt: null },
};

/** The one rule behind new, duplicate, convert and undelete. Restore never applies it. */
export async function isFreeLimitReached(store: RecordStore): Promise<boolean> {
  const { isPro } = await store.getState(ENTITLEMENT_STATE);
  return !isPro && isAtFreeLimit((await store.getDocumentIndex()).countLiveDocuments());
}
