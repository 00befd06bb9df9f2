import { z } from 'zod';
import { businessSchema } from '../../../shared/domain/entities/business';
import { timestampSchema } from '../../../shared/domain/entities/entity';
import { ratesSchema } from '../../../shared/domain/entities/rates';
import type { LocalState } from '../../../shared/infrastructure/store/LocalState';
import type { RecordStore } from '../../../shared/infrastructure/store/RecordStore';
import type { Transaction } from '../../../shared/infrastructure/store/Transaction';
import { backupMetaSchema, INITIAL_BACKUP_META, type BackupMeta } from '../domain/backupMeta';
import { restoreSummarySchema, type RestoreSummary } from '../domain/restoreSummary';

export function getBackupMetaState(userId: string): LocalState<BackupMeta> {
  return { id: `backup/${userId}`, schema: backupMetaSchema, defaultValue: INITIAL_BACKUP_META };
}

export async function updateBackupMeta(
  store: RecordStore,
  transaction: Transaction,
  userId: string,
  changes: Partial<BackupMeta>,
): Promise<void> {
  const state = getBackupMetaState(userId);
  transaction.setState(state, { ...(await store.getState(state)), ...changes });
}

/** The account of the latest backup or restore. No other account is backed up automatically. */
export const AUTOMATIC_USER_ID_STATE: LocalState<string | null> = {
  id: 'automaticBackupUserId',
  schema: z.string().nullable(),
  defaultValue: null,
};

const pendingRestoreSchema = z.object({
  userId: z.string(),
  revision: z.string(),
  savedAt: timestampSchema,
  /** The backup's own, which tell at the end whether the phone's are ahead of them. */
  settings: z.object({ business: businessSchema, rates: ratesSchema }),
  journalFileCount: z.int(),
  /** Ids, because a draft can get a new number before the summary names it. */
  repeatedPaymentDocumentIds: z.array(z.string()).default([]),
  /** What the restore has changed so far. */
  summary: restoreSummarySchema,
});

type PendingRestore = z.infer<typeof pendingRestoreSchema>;

/** Set by a restore's first write and cleared by its last. */
export const PENDING_RESTORE_STATE: LocalState<PendingRestore | null> = {
  id: 'pendingRestore',
  schema: pendingRestoreSchema.nullable(),
  defaultValue: null,
};

export async function getPendingRestore(store: RecordStore): Promise<PendingRestore> {
  const pending = await store.getState(PENDING_RESTORE_STATE);
  if (!pending) {
    throw new Error('getPendingRestore: expected a pending restore, found none');
  }
  return pending;
}

/** Shown until the painter dismisses it, so that a restore that ends unobserved is reported too. */
export const RESTORE_SUMMARY_STATE: LocalState<RestoreSummary | null> = {
  id: 'restoreSummary',
  schema: restoreSummarySchema.nullable(),
  defaultValue: null,
};

/** The keys of the unreadable records whose notice the painter has dismissed. */
export const DISMISSED_UNREADABLE_STATE: LocalState<string[]> = {
  id: 'dismissedUnreadableKeys',
  schema: z.array(z.string()),
  defaultValue: [],
};
