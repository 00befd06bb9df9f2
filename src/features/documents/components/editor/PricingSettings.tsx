import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  PRICE_DISPLAY_LABELS,
  PRICE_DISPLAYS,
  type PriceDisplay,
} from '../../../../shared/domain/entities/document';
import {
  Columns,
  FieldAnchor,
  FormDecimalField,
  FormSelectField,
  FormTextField,
} from '../../../../shared/ui';
import { CurrencyField } from '../../../settings';
import type { EditorForm } from '../../hooks/editor/useEditorState';

const PRICE_DISPLAY_DESCRIPTIONS: Record<PriceDisplay, string> = {
  itemized: 'Quantity and price on every line',
  sectionTotals: 'The work, with one price for each section',
  oneTotal: 'The work, with one price for the whole job',
};

const PRICE_DISPLAY_OPTIONS = PRICE_DISPLAYS.map(value => ({
  value,
  label: PRICE_DISPLAY_LABELS[value],
  description: PRICE_DISPLAY_DESCRIPTIONS[value],
}));

interface PricingSettingsProps {
  form: EditorForm;
  currencyError: string | undefined;
}

/** The pricing fields that do not depend on the totals: tax, currency and price display. */
export const PricingSettings = memo(function PricingSettingsView({
  form: { control },
  currencyError,
}: PricingSettingsProps): ReactElement {
  // The currency sets the decimals of both amounts.
  const { field: currencyField } = useController({
    control,
    name: 'currency',
    rules: { deps: ['discount', 'depositRequested'] },
  });

  return (
    <>
      <Columns>
        <FormTextField control={control} name="taxLabel" label="Tax label" placeholder="Tax" />
        <FormDecimalField
          control={control}
          name="taxRate"
          label="Tax rate"
          placeholder="0"
          suffix="%"
        />
      </Columns>
      <FieldAnchor ref={currencyField.ref}>
        <CurrencyField
          value={currencyField.value}
          onChange={currencyField.onChange}
          error={currencyError}
        />
      </FieldAnchor>
      <FormSelectField
        control={control}
        name="priceDisplay"
        label="Prices the customer sees"
        options={PRICE_DISPLAY_OPTIONS}
      />
    </>
  );
});
