import { memo, type ReactElement } from 'react';
import { formatMoney } from '../../../../shared/domain/money';
import type { Totals } from '../../../../shared/domain/totals';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { Section } from '../../../../shared/ui';
import type { ContentErrors } from '../../domain/contentRules';
import type { EditorForm } from '../../hooks/editor/useEditorState';
import { AdjustmentField } from './AdjustmentField';
import { PricingSettings } from './PricingSettings';

interface PricingSectionProps {
  form: EditorForm;
  currency: string;
  totals: Totals;
  errors: ContentErrors;
}

export const PricingSection = memo(function PricingSectionView({
  form,
  currency,
  totals,
  errors,
}: PricingSectionProps): ReactElement {
  const { locale } = useDependencies();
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
      <PricingSettings form={form} currencyError={errors.currency} />
    </Section>
  );
});
