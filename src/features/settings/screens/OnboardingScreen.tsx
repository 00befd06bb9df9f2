import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Business } from '../../../shared/domain/entities/business';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useBusiness } from '../../../shared/infrastructure/query/storeQueries';
import { completeOnboarding } from '../../../shared/infrastructure/store/onboardingState';
import {
  Button,
  DISCARD_CONFIRMATION,
  QueryScreen,
  RollerIllustration,
  Screen,
  Text,
  useAction,
  useDialog,
} from '../../../shared/ui';
import { BusinessFormFields } from '../components/BusinessFormFields';
import { useBusinessForm } from '../hooks/useBusinessForm';

function Onboarding({ business }: { business: Business }): ReactElement {
  const navigation = useNavigation();
  const { store } = useDependencies();
  const { confirm } = useDialog();
  const runAction = useAction();
  const form = useBusinessForm(business);

  async function openDocuments(): Promise<void> {
    if (await runAction(() => completeOnboarding(store))) {
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    }
  }

  async function skipSetup(): Promise<void> {
    if (!form.isDirty || (await confirm(DISCARD_CONFIRMATION))) {
      await openDocuments();
    }
  }

  return (
    <Screen
      header="none"
      bottomBar={
        <View className="flex-row flex-wrap gap-3">
          <Button label="Skip" variant="secondary" className="grow" onPress={skipSetup} />
          <Button
            label="Save and start"
            className="grow-[2]"
            onPress={() => form.submitForm(openDocuments)}
          />
        </View>
      }
    >
      <View className="items-center gap-2 pt-6">
        <RollerIllustration />
        <Text role="heading" variant="title" className="text-center">
          Welcome to Brushbook
        </Text>
        <Text tone="muted" className="text-center">
          These details go on your quotes and invoices. Add your name now and the rest any time.
        </Text>
        <Button
          label="Restore from a backup"
          variant="ghost"
          size="compact"
          icon={CloudDownload}
          onPress={() => navigation.navigate('Account', { shouldRestore: true })}
        />
      </View>
      <BusinessFormFields form={form} />
    </Screen>
  );
}

export function OnboardingScreen(): ReactElement {
  return (
    <QueryScreen header="none" query={useBusiness()}>
      {business => <Onboarding business={business} />}
    </QueryScreen>
  );
}
