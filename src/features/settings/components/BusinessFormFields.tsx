import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { PRICE_DISPLAY_LABELS, PRICE_DISPLAYS } from '../../../shared/domain/entities/document';
import {
  Columns,
  FormDecimalField,
  FormSelectField,
  FormTextField,
  Section,
} from '../../../shared/ui';
import type { BusinessForm } from '../hooks/useBusinessForm';
import { CurrencyField } from './CurrencyField';
import { LogoField } from './LogoField';
import { NumberingFields } from './NumberingFields';

const PRICE_DISPLAY_OPTIONS = PRICE_DISPLAYS.map(value => ({
  value,
  label: PRICE_DISPLAY_LABELS[value],
}));

const PAPER_OPTIONS = [
  { value: 'letter', label: 'Letter' },
  { value: 'a4', label: 'A4' },
];

export function BusinessFormFields({ form }: { form: BusinessForm }): ReactElement {
  const { control } = form;
  return (
    <>
      <Section title="Your business">
        <FormTextField
          control={control}
          name="name"
          label="Business name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <LogoField form={form} />
        <FormTextField
          control={control}
          name="addressLines"
          label="Address"
          autoCapitalize="words"
          multiline
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          keyboardType="phone-pad"
          autoComplete="tel"
        />
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="licenseLine"
          label="License and insurance"
          placeholder="License 123456 · Insured"
        />
      </Section>
      <Section title="Money and tax">
        <Controller
          control={control}
          name="currency"
          render={({ field }) => <CurrencyField value={field.value} onChange={field.onChange} />}
        />
        <Columns>
          <FormTextField control={control} name="taxLabel" label="Tax label" />
          <FormDecimalField
            control={control}
            name="defaultTaxRate"
            label="Default tax rate"
            suffix="%"
          />
        </Columns>
        <FormTextField
          control={control}
          name="taxId"
          label="Tax ID"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="paymentInstructions"
          label="Payment instructions"
          placeholder="Who to make checks out to, or your bank details"
          multiline
        />
      </Section>
      <Section title="Documents">
        <FormTextField
          control={control}
          name="defaultNotes"
          label="Default notes"
          hint="Copied onto each new document."
          multiline
        />
        <FormSelectField
          control={control}
          name="defaultPriceDisplay"
          label="Prices the customer sees"
          options={PRICE_DISPLAY_OPTIONS}
          hint="Section totals and One total leave out your hours and rates."
        />
        <Columns>
          <FormTextField
            control={control}
            name="invoiceTitle"
            label="Invoice title"
            autoCapitalize="words"
          />
          <FormSelectField
            control={control}
            name="paperSize"
            label="Paper size"
            options={PAPER_OPTIONS}
          />
        </Columns>
      </Section>
      <Section title="Numbering">
        <NumberingFields control={control} type="quote" />
        <NumberingFields control={control} type="invoice" />
      </Section>
    </>
  );
}
