import type { ReactElement } from 'react';
import type { Business } from '../../../shared/domain/entities/business';
import { useBusiness } from '../../../shared/infrastructure/query/storeQueries';
import { Button, QueryScreen, Screen, useUnsavedChangesGuard } from '../../../shared/ui';
import { BusinessFormFields } from '../components/BusinessFormFields';
import { useBusinessForm } from '../hooks/useBusinessForm';

const TITLE = 'Business setup';

function BusinessSetup({ business }: { business: Business }): ReactElement {
  const form = useBusinessForm(business);
  const { leaveScreen } = useUnsavedChangesGuard(form.isDirty);
  return (
    <Screen
      title={TITLE}
      bottomBar={<Button label="Save" onPress={() => form.submitForm(leaveScreen)} />}
    >
      <BusinessFormFields form={form} />
    </Screen>
  );
}

export function BusinessSetupScreen(): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useBusiness()}>
      {business => <BusinessSetup business={business} />}
    </QueryScreen>
  );
}
