import type { ReactElement } from 'react';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import { Notice, useAction } from '../../../shared/ui';
import { describeChanges, describeCollisions } from '../domain/restoreSummaryText';
import { useIsBackupRunning } from '../hooks/useBackupStatus';
import { RESTORE_SUMMARY_STATE } from '../infrastructure/backupState';

export function RestoreSummaryNotices(): ReactElement | null {
  const { store, locale } = useDependencies();
  const runAction = useAction();
  const { data: summary } = useLocalState(RESTORE_SUMMARY_STATE);
  const isRunning = useIsBackupRunning();

  if (!summary || isRunning) {
    return null;
  }
  return (
    <>
      <Notice
        tone="success"
        title="Restored from your backup"
        message={describeChanges(summary)}
        onDismiss={() => runAction(() => store.setState(RESTORE_SUMMARY_STATE, null))}
      />
      {describeCollisions(summary, locale).map(collision => (
        <Notice key={collision.title} tone="warning" {...collision} />
      ))}
    </>
  );
}
