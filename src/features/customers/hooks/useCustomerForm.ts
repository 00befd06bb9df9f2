import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control, type UseFormSubscribe } from 'react-hook-form';
import type { Customer } from '../../../shared/domain/entities/customer';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction } from '../../../shared/ui';
import { customerFormSchema, type CustomerFormValues } from '../domain/customerForm';

interface CustomerForm {
  control: Control<CustomerFormValues>;
  subscribe: UseFormSubscribe<CustomerFormValues>;
  isDirty: boolean;
  saveCustomer: (onSaved: (customer: Customer) => void) => Promise<void>;
}

export function useCustomerForm(customer: Customer): CustomerForm {
  const { store } = useDependencies();
  const runAction = useAction();
  const [initialCustomer] = useState(customer);
  const { name, billingAddress, phone, email } = initialCustomer;
  const { control, subscribe, handleSubmit, formState } = useForm({
    resolver: zodResolver(customerFormSchema),
    defaultValues: { name, billingAddress, phone, email },
  });

  return {
    control,
    subscribe,
    isDirty: formState.isDirty,
    saveCustomer: onSaved =>
      handleSubmit(async values => {
        if (await runAction(() => store.saveChanges('customers', initialCustomer, values))) {
          onSaved({ ...customer, ...values });
        }
      })(),
  };
}
