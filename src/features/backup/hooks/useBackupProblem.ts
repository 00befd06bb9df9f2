import { SIGNED_OUT_MESSAGE } from '../../../shared/infrastructure/api/ApiError';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import { hasFailedForWeek } from '../domain/backupMeta';
import { PENDING_RESTORE_STATE } from '../infrastructure/backupState';
import { useBackupAccount, useIsBackupRunning } from './useBackupStatus';

const PROBLEMS = {
  expired: { title: 'Backups have stopped', message: SIGNED_OUT_MESSAGE },
  unfinishedRestore: {
    title: "The restore didn't finish",
    message: 'Some documents may be missing here. They are safe in your backup; restore again.',
  },
  conflict: {
    title: 'Backups are paused',
    message:
      "Your backup has changes that this phone doesn't. Combine them to keep everything from both.",
  },
  failing: {
    title: 'No backup for over a week',
    message: 'Your latest work is only on this phone. Connect to Wi-Fi and back up now.',
  },
};

/** The most urgent reason why the phone's work is not being backed up. */
export function useBackupProblem(): { title: string; message: string } | null {
  const { session, meta } = useBackupAccount();
  const { data: pendingRestore } = useLocalState(PENDING_RESTORE_STATE);
  const isRunning = useIsBackupRunning();
  if (!session || isRunning) {
    return null;
  }
  if (session.isExpired) {
    return PROBLEMS.expired;
  }
  if (pendingRestore) {
    return PROBLEMS.unfinishedRestore;
  }
  if (meta.hasConflict) {
    return PROBLEMS.conflict;
  }
  return hasFailedForWeek(meta) ? PROBLEMS.failing : null;
}
