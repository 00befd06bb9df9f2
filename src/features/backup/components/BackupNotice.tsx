import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { formatCount } from '../../../shared/domain/text';
import { Notice } from '../../../shared/ui';
import { useBackupProblem } from '../hooks/useBackupProblem';
import { useIsRestoring } from '../hooks/useBackupStatus';
import { useUnreadableRecords } from '../hooks/useUnreadableRecords';

/** Renders nothing unless the painter's data is incomplete or needs attention. */
export function BackupNotice(): ReactElement | null {
  const navigation = useNavigation();
  const isRestoring = useIsRestoring();
  const problem = useBackupProblem();
  const { unreadableCount, dismissNotice } = useUnreadableRecords();
  const action = { label: 'Open backup', onPress: () => navigation.navigate('Account') };

  if (isRestoring) {
    return (
      <Notice
        icon={CloudDownload}
        title="Restoring your backup"
        message="Your documents appear as they arrive. You can keep working."
      />
    );
  }
  if (problem) {
    return <Notice tone="warning" {...problem} action={action} />;
  }
  if (unreadableCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={`${formatCount(unreadableCount, 'item')} couldn't be read`}
      message="Everything else is fine. Restore brings back whatever is in your backup."
      action={action}
      onDismiss={dismissNotice}
    />
  );
}
