import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import { CHANGE_COUNT_STATE } from '../../../shared/infrastructure/store/RecordStore';
import { Text } from '../../../shared/ui';
import type { BackupMeta } from '../domain/backupMeta';
import { useBackupProblem } from '../hooks/useBackupProblem';
import { useBackupTimeText, useIsBackupRunning } from '../hooks/useBackupStatus';
import { ProgressCard } from './ProgressCard';
import { StatusCard } from './StatusCard';

export function BackupStatusCard({ meta }: { meta: BackupMeta }): ReactElement {
  const { data: changeCount = meta.backedUpChangeCount } = useLocalState(CHANGE_COUNT_STATE);
  const timeText = useBackupTimeText(meta);
  const problem = useBackupProblem();
  const isRunning = useIsBackupRunning();

  if (isRunning) {
    return <ProgressCard />;
  }
  if (problem) {
    return (
      <StatusCard icon={CloudAlert} tone="warning" {...problem}>
        {meta.lastBackupAt !== null && <Text variant="secondary">{timeText}</Text>}
      </StatusCard>
    );
  }
  if (meta.lastBackupAt === null) {
    return (
      <StatusCard
        icon={CloudUpload}
        title={timeText}
        message="Back up now to keep a copy of your work. On a new phone, restore your backup instead."
      />
    );
  }
  return meta.backedUpChangeCount !== null && changeCount === meta.backedUpChangeCount ? (
    <StatusCard
      icon={CloudCheck}
      tone="success"
      title="Everything is backed up"
      message={timeText}
    />
  ) : (
    <StatusCard icon={CloudUpload} title="New changes to back up" message={timeText} />
  );
}
