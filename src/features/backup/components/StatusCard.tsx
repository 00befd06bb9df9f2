import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  IconTile,
  ProgressBar,
  Text,
  type FillTone,
  type IconComponent,
} from '../../../shared/ui';
import { useBackupProgress } from '../hooks/useBackupStatus';
import type { BackupStage } from '../infrastructure/BackupActivity';

const STAGES: Record<BackupStage, { title: string; message: string; icon: IconComponent }> = {
  preparing: { title: 'Backing up', message: 'Gathering your documents', icon: CloudUpload },
  uploading: { title: 'Backing up', message: 'Sending', icon: CloudUpload },
  downloading: { title: 'Restoring', message: 'Fetching your backup', icon: CloudDownload },
  restoring: { title: 'Restoring', message: 'Bringing your work back', icon: CloudDownload },
};

interface StatusCardProps {
  icon: IconComponent;
  tone?: FillTone;
  title: string;
  message: string;
  children?: ReactNode;
}

export function StatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: StatusCardProps): ReactElement {
  return (
    <Card className="items-center gap-3 py-6">
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="gap-1 self-stretch">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="callout" weight="regular" tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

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
