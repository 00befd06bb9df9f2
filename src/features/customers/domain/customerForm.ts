import { z } from 'zod';
import { createId } from '../../../shared/domain/createId';
import type { Customer } from '../../../shared/domain/entities/customer';
import { createEntityFields } from '../../../shared/domain/entities/entity';
import { optionalEmailField, textField } from '../../../shared/domain/formFields';

export const customerFormSchema = z.object({
  name: textField.min(1, "Enter the customer's name."),
  billingAddress: textField,
  phone: textField,
  email: optionalEmailField,
});

export type CustomerFormValues = z.infer<typeof customerFormSchema>;

export function createCustomer(name = ''): Customer {
  return {
    ...createEntityFields(createId()),
    name,
    billingAddress: '',
    phone: '',
    email: '',
    archived: false,
  };
}
