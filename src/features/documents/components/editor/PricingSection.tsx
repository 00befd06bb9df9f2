import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  PRICE_DISPLAY_LABELS,
  PRICE_DISPLAYS,
  type PriceDisplay,
} from '../../../../shared/domain/entities/document';
import { formatMoney } from '../../../../shared/domain/money';
import type { Totals } from '../../../../shared/domain/totals';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import {
  FieldAnchor,
  Columns,
  FormDecimalField,
  FormSelectField,
  FormTextField,
  Section,
} from '../../../../shared/ui';
import { CurrencyField } from '../../../settings';
import type { ContentErrors } from '../../domain/contentRules';
import type { EditorForm } from '../../hooks/editor/useEditorState';
import { AdjustmentField } from './AdjustmentField';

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

interface PricingSectionProps {
  form: EditorForm;
  totals: Totals;
  errors: ContentErrors;
}

export const PricingSection = memo(function PricingSectionView({
  form,
  totals,
  errors,
}: PricingSectionProps): ReactElement {
  const { control } = form;
  const { locale } = useDependencies();
  const { field: currencyField } = useController({ control, name: 'currency' });
  const currency = currencyField.value;
  const formatAmount = (amount: number): string => formatMoney(amount, currency, locale);

  return (
    <Section title="Pricing">
      <AdjustmentField
        form={form}
        name="discount"
        label="Discount"
        currency={currency}
        contentError={errors.discount}
        hint={
          totals.discountAmount > 0
            ? `${formatAmount(totals.discountAmount)} off ${formatAmount(totals.lineSum)}`
            : undefined
        }
      />
      <AdjustmentField
        form={form}
        name="depositRequested"
        label="Deposit requested"
        currency={currency}
        contentError={errors.depositRequested}
        hint={
          totals.depositAmount > 0 && !errors.discount
            ? `${formatAmount(totals.depositAmount)} up front, ${formatAmount(totals.balanceAfterDeposit)} after`
            : undefined
        }
      />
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
        <CurrencyField value={currency} onChange={currencyField.onChange} error={errors.currency} />
      </FieldAnchor>
      <FormSelectField
        control={control}
        name="priceDisplay"
        label="Prices the customer sees"
        options={PRICE_DISPLAY_OPTIONS}
      />
    </Section>
  );
});
