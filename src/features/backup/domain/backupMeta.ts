import { z } from 'zod';
import { timestampSchema } from '../../../shared/domain/entities/entity';

const HOUR_MS = 60 * 60 * 1000;
const WEEK_MS = 7 * 24 * HOUR_MS;

/** What this phone knows about one account's backup. */
export const backupMetaSchema = z.object({
  /** The revision that this phone last uploaded or completely merged. */
  revision: z.string().nullable(),
  lastBackupAt: timestampSchema.nullable(),
  /** The store's change count that `revision` includes, or null if the store is ahead of it. */
  backedUpChangeCount: z.int().nullable(),
  /** Keys of what is missing on this phone and is known to be absent from `revision` too. */
  omittedKeys: z.array(z.string()),
  lastAttemptAt: timestampSchema.nullable(),
  /** The first failure since the last success. */
  failingSince: timestampSchema.nullable(),
  hasConflict: z.boolean(),
});

export type BackupMeta = z.infer<typeof backupMetaSchema>;

export const INITIAL_BACKUP_META: BackupMeta = {
  revision: null,
  lastBackupAt: null,
  backedUpChangeCount: null,
  omittedKeys: [],
  lastAttemptAt: null,
  failingSince: null,
  hasConflict: false,
};

export function isBackupDue(meta: BackupMeta, changeCount: number, now: Date): boolean {
  // The absolute value keeps a clock that was set back from suspending backups.
  const isHourElapsed =
    meta.lastAttemptAt === null ||
    Math.abs(now.getTime() - Date.parse(meta.lastAttemptAt)) >= HOUR_MS;
  return isHourElapsed && !meta.hasConflict && meta.backedUpChangeCount !== changeCount;
}

export function hasFailedForWeek({ failingSince, lastAttemptAt }: BackupMeta): boolean {
  return (
    failingSince !== null &&
    lastAttemptAt !== null &&
    Date.parse(lastAttemptAt) - Date.parse(failingSince) >= WEEK_MS
  );
}
