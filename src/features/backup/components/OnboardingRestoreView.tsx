import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getUserMessage } from '../../../shared/domain/errors';
import { hasErrorCode } from '../../../shared/infrastructure/api/ApiError';
import { Button, Screen } from '../../../shared/ui';
import { RESTORE_FAILURE_MESSAGE } from '../hooks/useBackupActions';
import { useOnboardingRestore } from '../hooks/useOnboardingRestore';
import { ProgressCard } from './ProgressCard';
import { StatusCard } from './StatusCard';

const TITLE = 'Restore a backup';

export function OnboardingRestoreView({ email }: { email: string }): ReactElement {
  const navigation = useNavigation();
  const { isFailed, error, retryRestore } = useOnboardingRestore();

  if (!isFailed) {
    return (
      <Screen title={TITLE}>
        <ProgressCard />
      </Screen>
    );
  }
  if (hasErrorCode(error, 'backup_not_found')) {
    return (
      <Screen
        title={TITLE}
        bottomBar={
          <>
            <Button label="Try again" onPress={retryRestore} />
            <Button
              label="Try another e-mail"
              variant="secondary"
              onPress={() => navigation.navigate('SignIn')}
            />
            <Button label="Set up a new business" variant="ghost" onPress={navigation.goBack} />
          </>
        }
      >
        <StatusCard
          icon={CloudOff}
          title="No backup found"
          message={`There's no backup for ${email}. If you still have your old phone, back up there first, under Settings, then try again.`}
        />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} bottomBar={<Button label="Try again" onPress={retryRestore} />}>
      <StatusCard
        icon={CloudAlert}
        tone="destructive"
        title="Couldn't restore"
        message={getUserMessage(error, RESTORE_FAILURE_MESSAGE)}
      />
    </Screen>
  );
}
