import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormTextField } from '../../../shared/ui';
import type { CustomerFormValues } from '../domain/customerForm';

export function CustomerFields({
  control,
}: {
  control: Control<CustomerFormValues>;
}): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="billingAddress"
        label="Billing address"
        autoCapitalize="words"
        multiline
      />
      <FormTextField control={control} name="phone" label="Phone" keyboardType="phone-pad" />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
