import { useState, type ReactElement } from 'react';
import type { Customer } from '../../../shared/domain/entities/customer';
import { useRecord } from '../../../shared/infrastructure/query/storeQueries';
import { Button, QueryScreen, Screen, useToast, useUnsavedChangesGuard } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { CustomerFields } from '../components/CustomerFields';
import { createCustomer } from '../domain/customerForm';
import { useCustomerForm } from '../hooks/useCustomerForm';

function CustomerEditor({ customer, title }: { customer: Customer; title: string }): ReactElement {
  const { control, isDirty, saveCustomer } = useCustomerForm(customer);
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  const { showToast } = useToast();

  function handleSaved(): void {
    showToast('Customer saved');
    leaveScreen();
  }

  return (
    <Screen
      title={title}
      bottomBar={<Button label="Save customer" onPress={() => saveCustomer(handleSaved)} />}
    >
      <CustomerFields control={control} />
    </Screen>
  );
}

function SavedCustomerEditor({ customerId }: { customerId: string }): ReactElement {
  return (
    <QueryScreen title="Edit customer" query={useRecord('customers', customerId)}>
      {customer => <CustomerEditor customer={customer} title="Edit customer" />}
    </QueryScreen>
  );
}

export function CustomerEditorScreen({ route }: ScreenProps<'CustomerEditor'>): ReactElement {
  const { customerId } = route.params;
  const [newCustomer] = useState(() => createCustomer());
  return customerId ? (
    <SavedCustomerEditor customerId={customerId} />
  ) : (
    <CustomerEditor customer={newCustomer} title="New customer" />
  );
}
