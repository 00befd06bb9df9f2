import { useSyncExternalStore } from 'react';
import { SESSION_STATE, type Session } from '../../../shared/infrastructure/api/session';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import { useToday } from '../../../shared/infrastructure/useToday';
import { INITIAL_BACKUP_META, type BackupMeta } from '../domain/backupMeta';
import { formatBackupTime } from '../domain/formatBackupTime';
import { getBackupActivity, type BackupProgress } from '../infrastructure/BackupActivity';
import { getBackupMetaState } from '../infrastructure/backupState';

export function useBackupProgress(): BackupProgress | null {
  const activity = getBackupActivity(useDependencies().store);
  return useSyncExternalStore(activity.subscribe, activity.getProgress);
}

/** Unlike `useBackupProgress`, it renders only when a backup or restore starts or ends. */
export function useIsBackupRunning(): boolean {
  const activity = getBackupActivity(useDependencies().store);
  return useSyncExternalStore(activity.subscribe, () => activity.getProgress() !== null);
}

/** Whether a downloaded backup is being merged, so that the list is still incomplete. */
export function useIsRestoring(): boolean {
  const activity = getBackupActivity(useDependencies().store);
  return useSyncExternalStore(
    activity.subscribe,
    () => activity.getProgress()?.stage === 'restoring',
  );
}

/** The session, expired or not, and what the phone knows about that account's backup. */
export function useBackupAccount(): { session: Session | null; meta: BackupMeta } {
  const { data: session = null } = useLocalState(SESSION_STATE);
  const { data: meta = INITIAL_BACKUP_META } = useLocalState(
    getBackupMetaState(session?.userId ?? ''),
  );
  return { session, meta };
}

export function useBackupTimeText(meta: BackupMeta): string {
  return formatBackupTime(meta.lastBackupAt, useToday(), useDependencies().locale);
}

/** The subtitle of the Settings row. */
export function useBackupStatusText(): string {
  const { session, meta } = useBackupAccount();
  const timeText = useBackupTimeText(meta);
  if (!session) {
    return 'Not signed in';
  }
  if (session.isExpired) {
    return 'Sign in again to keep backing up';
  }
  return meta.hasConflict ? 'Backup needs your attention' : timeText;
}
