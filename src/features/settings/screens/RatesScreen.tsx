import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { Rates } from '../../../shared/domain/entities/rates';
import { getCurrencySymbol } from '../../../shared/domain/money';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useBusiness, useRates } from '../../../shared/infrastructure/query/storeQueries';
import {
  Button,
  FormDecimalField,
  Notice,
  QueryScreen,
  Screen,
  Section,
  useAction,
  useUnsavedChangesGuard,
} from '../../../shared/ui';
import { createRatesFormSchema, toRatesFormValues, type RateFields } from '../domain/ratesForm';

function RatesForm({ rates }: { rates: Rates }): ReactElement {
  const { store, locale } = useDependencies();
  const [initialRates] = useState(rates);
  const { data: business } = useBusiness();
  const runAction = useAction();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRatesFormSchema(locale)),
    defaultValues: toRatesFormValues(initialRates, locale),
  });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);
  const prefix = business && getCurrencySymbol(business.currency, locale);

  async function submitRates(fields: RateFields): Promise<void> {
    if (await runAction(() => store.saveChanges('rates', initialRates, fields), 'Rates saved')) {
      leaveScreen();
    }
  }

  return (
    <Screen title="Rates" bottomBar={<Button label="Save" onPress={handleSubmit(submitRates)} />}>
      <Notice message="Presets use these rates. Documents you've already made keep their prices." />
      <Section title="Your time">
        <FormDecimalField
          control={control}
          name="laborPerHour"
          label="Labor"
          prefix={prefix}
          suffix="an hour"
        />
        <FormDecimalField
          control={control}
          name="prepPerHour"
          label="Prep"
          prefix={prefix}
          suffix="an hour"
        />
      </Section>
      <Section title="Your paint">
        <FormDecimalField
          control={control}
          name="paintPerGallon"
          label="Paint"
          prefix={prefix}
          suffix="a gallon"
        />
        <FormDecimalField
          control={control}
          name="sqftPerGallon"
          label="Coverage"
          suffix="sq ft a gallon"
          hint="For one coat. Most wall paint covers 350 to 400."
        />
      </Section>
    </Screen>
  );
}

export function RatesScreen(): ReactElement {
  return (
    <QueryScreen title="Rates" query={useRates()}>
      {rates => <RatesForm rates={rates} />}
    </QueryScreen>
  );
}
