import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { Business } from '../../../shared/domain/entities/business';
import { pickChangedFields } from '../../../shared/domain/pickChangedFields';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction } from '../../../shared/ui';
import { saveBusiness, type LogoChange } from '../application/saveBusiness';
import {
  createBusinessFormSchema,
  toBusinessFormValues,
  type BusinessFields,
  type BusinessFormValues,
} from '../domain/businessForm';

export interface BusinessForm {
  control: Control<BusinessFormValues, unknown, BusinessFields>;
  savedLogoFileName: string | null;
  logoChange: LogoChange;
  setLogoChange: (logoChange: LogoChange) => void;
  isDirty: boolean;
  submitForm: (onSaved: () => unknown) => Promise<void>;
}

export function useBusinessForm(business: Business): BusinessForm {
  const dependencies = useDependencies();
  const { locale } = dependencies;
  const runAction = useAction();
  const [initialBusiness] = useState(business);
  const [logoChange, setLogoChange] = useState<LogoChange>('keep');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createBusinessFormSchema(locale)),
    defaultValues: toBusinessFormValues(initialBusiness, locale),
  });

  async function saveFields(fields: BusinessFields, onSaved: () => unknown): Promise<void> {
    const changes = pickChangedFields(initialBusiness, fields);
    const isSaved = await runAction(
      () => saveBusiness(dependencies, changes, logoChange),
      'Business details saved',
    );
    if (isSaved) {
      await onSaved();
    }
  }

  return {
    control,
    savedLogoFileName: business.logoFileName,
    logoChange,
    setLogoChange,
    isDirty: formState.isDirty || logoChange !== 'keep',
    submitForm: onSaved => handleSubmit(fields => saveFields(fields, onSaved))(),
  };
}
