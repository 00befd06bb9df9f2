import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { LINE_KINDS } from '../../../shared/domain/entities/lineItem';
import { SURFACES } from '../../../shared/domain/entities/measurement';
import {
  getUnitPrice,
  type Preset,
  type PresetItem,
  type RateSource,
} from '../../../shared/domain/entities/preset';
import { formatQuantity, LINE_KIND_LABELS } from '../../../shared/domain/lineItems';
import { formatMoney, getCurrencySymbol } from '../../../shared/domain/money';
import { getSurfaceLabel } from '../../../shared/domain/measurement/labels';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import {
  Button,
  Columns,
  FormDecimalField,
  FormSelectField,
  FormSwitchField,
  FormTextField,
  IconButton,
  SegmentedControl,
  Sheet,
} from '../../../shared/ui';
import { calculateItemQuantity } from '../../estimating';
import { listRateSources } from '../domain/presetItemForm';
import { usePresetItemForm } from '../hooks/usePresetItemForm';
import type { PresetLibrary } from '../hooks/usePresetLibrary';
import { QuantityRuleFields } from './QuantityRuleFields';

const KIND_OPTIONS = LINE_KINDS.map(value => ({ value, label: LINE_KIND_LABELS[value] }));

const RATE_SOURCE_LABELS: Record<RateSource, string> = {
  labor: 'Labor rate',
  prep: 'Prep rate',
  paint: 'Paint price',
  fixed: 'Fixed price',
};

interface PresetItemSheetProps {
  item: PresetItem;
  preset: Preset;
  library: PresetLibrary;
  onSave: (item: PresetItem) => void;
  /** Absent for an item that the preset does not have yet. */
  onDelete: (() => void) | undefined;
  onClose: () => void;
}

export function PresetItemSheet({
  item,
  preset,
  library,
  onSave,
  onDelete,
  onClose,
}: PresetItemSheetProps): ReactElement {
  const { locale } = useDependencies();
  const { rates, currency } = library;
  const itemForm = usePresetItemForm(item);
  const { form, values, validItem, changeKind } = itemForm;
  const { control } = form;

  const rateSourceOptions = listRateSources(values.unit).map(rateSource => ({
    value: rateSource,
    label: RATE_SOURCE_LABELS[rateSource],
    description:
      rateSource === 'fixed'
        ? 'Stays the same when your rates change'
        : `${formatMoney(getUnitPrice({ rateSource, fixedPrice: null }, rates), currency, locale)} in your Rates`,
  }));
  const surfaceOptions = [
    { value: 'always', label: 'Every job', description: 'Such as set-up and supplies' },
    ...SURFACES.map(value => ({ value, label: getSurfaceLabel(value, preset) })),
  ];

  function formatTypicalLine(line: PresetItem): string {
    const quantity = calculateItemQuantity(line, preset.defaultInput, rates.sqftPerGallon);
    const unitPrice = formatMoney(getUnitPrice(line, rates), currency, locale);
    return `Typically ${formatQuantity({ quantity, unit: line.unit }, locale)} × ${unitPrice}`;
  }

  return (
    <Sheet
      title={onDelete ? 'Edit line' : 'New line'}
      subtitle={validItem ? formatTypicalLine(validItem) : 'What it is and how it is priced'}
      headerAction={
        onDelete && (
          <IconButton icon={Trash} label="Delete line" variant="destructive" onPress={onDelete} />
        )
      }
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Save line" onPress={form.handleSubmit(savedItem => onSave(savedItem))} />
      }
    >
      <SegmentedControl
        label="Kind"
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={changeKind}
      />
      <FormTextField control={control} name="description" label="Description" />
      <QuantityRuleFields itemForm={itemForm} preset={preset} sqftPerGallon={rates.sqftPerGallon} />
      <Columns minColumnWidth={130}>
        {rateSourceOptions.length > 1 && (
          <FormSelectField
            control={control}
            name="rateSource"
            label="Priced at"
            options={rateSourceOptions}
          />
        )}
        {values.rateSource === 'fixed' && (
          <FormDecimalField
            control={control}
            name="fixedPrice"
            label="Price"
            prefix={getCurrencySymbol(currency, locale)}
          />
        )}
        <FormSelectField
          control={control}
          name="surface"
          label="Goes with"
          options={surfaceOptions}
        />
      </Columns>
      <FormSwitchField control={control} name="taxable" label="Taxable" />
    </Sheet>
  );
}
