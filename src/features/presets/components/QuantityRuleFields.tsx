import type { ReactElement } from 'react';
import { formatNumber } from '../../../shared/domain/decimal';
import { UNITS } from '../../../shared/domain/entities/lineItem';
import { QUANTITY_BASES, type QuantityBasis } from '../../../shared/domain/entities/measurement';
import type { Preset } from '../../../shared/domain/entities/preset';
import { UNIT_LABELS } from '../../../shared/domain/lineItems';
import { formatRateUnit, getBasisLabel } from '../../../shared/domain/measurement/labels';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { Columns, FormDecimalField, FormSwitchField, SelectField } from '../../../shared/ui';
import { canUseCoverage } from '../domain/presetItemForm';
import type { PresetItemForm } from '../hooks/usePresetItemForm';

const UNIT_OPTIONS = UNITS.map(value => ({ value, label: UNIT_LABELS[value] }));

const BASIS_DESCRIPTIONS: Record<QuantityBasis, string> = {
  wallArea: 'Four walls, less doors and windows',
  upperWallArea: 'The part that needs a tall ladder',
  buildingWallArea: 'A whole interior: 2.5 × the floor area',
  faceArea: 'Length × height',
  floorArea: 'Length × width',
  perimeter: 'The distance around',
  doorCount: 'How many there are',
  windowCount: 'How many there are',
  workUnitCount: 'Anything else you count',
};

interface QuantityRuleFieldsProps {
  itemForm: PresetItemForm;
  preset: Preset;
  sqftPerGallon: number;
}

export function QuantityRuleFields({
  itemForm,
  preset,
  sqftPerGallon,
}: QuantityRuleFieldsProps): ReactElement {
  const { locale } = useDependencies();
  const { form, values, changeUnit, changeBasis } = itemForm;
  const { basis, unit } = values;
  const basisOptions = [
    { value: 'fixed' as const, label: 'Set amount', description: 'The same on every job' },
    ...QUANTITY_BASES.map(value => ({
      value,
      label: getBasisLabel(value, preset),
      description: BASIS_DESCRIPTIONS[value],
    })),
  ];

  return (
    <>
      <Columns minColumnWidth={130}>
        <SelectField
          label="Quantity from"
          options={basisOptions}
          value={basis}
          onChange={changeBasis}
        />
        <SelectField label="Unit" options={UNIT_OPTIONS} value={unit} onChange={changeUnit} />
      </Columns>
      {basis === 'fixed' ? (
        <FormDecimalField key="quantity" control={form.control} name="quantity" label="Quantity" />
      ) : (
        <>
          <FormDecimalField
            control={form.control}
            name="rate"
            label={unit === 'gallon' ? 'Coverage' : 'Production rate'}
            suffix={formatRateUnit(basis, unit, preset)}
            {...(canUseCoverage(basis, unit) && {
              placeholder: formatNumber(sqftPerGallon, locale),
              hint: 'Leave it empty to use the coverage in your Rates.',
            })}
          />
          <FormSwitchField control={form.control} name="isPerCoat" label="For each coat" />
        </>
      )}
    </>
  );
}
