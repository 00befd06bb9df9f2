import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar, type IconComponent } from '../../../shared/ui';
import { useBackupProgress } from '../hooks/useBackupStatus';
import type { BackupStage } from '../infrastructure/BackupActivity';
import { StatusCard } from './StatusCard';

const STAGES: Record<BackupStage, { title: string; message: string; icon: IconComponent }> = {
  preparing: { title: 'Backing up', message: 'Gathering your documents', icon: CloudUpload },
  uploading: { title: 'Backing up', message: 'Sending', icon: CloudUpload },
  downloading: { title: 'Restoring', message: 'Fetching your backup', icon: CloudDownload },
  restoring: { title: 'Restoring', message: 'Bringing your work back', icon: CloudDownload },
};

export function ProgressCard(): ReactElement {
  const { stage, percent } = useBackupProgress() ?? { stage: 'downloading', percent: 0 };
  const { title, message, icon } = STAGES[stage];
  return (
    <StatusCard icon={icon} title={title} message={`${message} · ${percent}%`}>
      <View className="self-stretch px-2">
        <ProgressBar label={title} progress={percent / 100} />
      </View>
    </StatusCard>
  );
}
