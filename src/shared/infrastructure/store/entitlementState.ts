import { z } from 'zod';
import { canAddDocument } from '../../domain/freeLimit';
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

export async function isFreeLimitReached(store: RecordStore): Promise<boolean> {
  const { isPro } = await store.getState(ENTITLEMENT_STATE);
  // With Pro the count does not matter, so New document need not wait for a long list to load.
  const liveCount = isPro ? 0 : (await store.getDocumentIndex()).countLiveDocuments();
  return !canAddDocument(liveCount, isPro);
}
