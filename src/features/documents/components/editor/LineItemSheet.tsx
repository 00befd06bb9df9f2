import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { LINE_KINDS, UNITS, type LineKind } from '../../../../shared/domain/entities/lineItem';
import type { Rates } from '../../../../shared/domain/entities/rates';
import { createQuantityField, createUnitPriceField } from '../../../../shared/domain/formFields';
import { LINE_KIND_LABELS, UNIT_LABELS } from '../../../../shared/domain/lineItems';
import { COAT_LIMITS } from '../../../../shared/domain/measurement/requiredInputs';
import { formatMoney, getCurrencySymbol } from '../../../../shared/domain/money';
import { calculateLineTotal } from '../../../../shared/domain/totals';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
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
  StepperField,
} from '../../../../shared/ui';
import type { EditorLists } from '../../domain/editor/editorValues';
import {
  createLineSchema,
  NO_SECTION,
  resolvePricing,
  type LineFields,
  type ParsedLineFields,
} from '../../domain/editor/lineFields';
import { findMatchingPaintLines } from '../../domain/editor/paintDetails';
import { isDraftDirty, type LineDraft } from '../../domain/editor/unsavedEdit';
import { useDraftForm } from '../../hooks/editor/useDraftForm';
import { PaintFields } from './PaintFields';

const KIND_OPTIONS = LINE_KINDS.map(value => ({ value, label: LINE_KIND_LABELS[value] }));
const UNIT_OPTIONS = UNITS.map(value => ({ value, label: UNIT_LABELS[value] }));

interface LineItemSheetProps {
  draft: LineDraft;
  lists: EditorLists;
  currency: string;
  rates: Rates;
  onChange: (fields: LineFields) => void;
  onSave: (fields: ParsedLineFields) => void;
  onDelete: () => void;
  onClose: () => void;
}

function formatSaveLabel(fields: LineFields, currency: string, locale: string): string {
  const quantity = createQuantityField(locale).safeParse(fields.quantity).data;
  const unitPrice = createUnitPriceField(locale).safeParse(fields.unitPrice).data;
  if (quantity === undefined || unitPrice === undefined) {
    return 'Save line';
  }
  const total = calculateLineTotal({ quantity, unitPrice }, currency);
  return `Save line · ${formatMoney(total, currency, locale)}`;
}

export function LineItemSheet(props: LineItemSheetProps): ReactElement {
  const { draft, lists, currency, rates } = props;
  const { fields, lineId } = draft;
  const { description } = fields;
  const { locale } = useDependencies();
  const schema = useMemo(() => createLineSchema(locale), [locale]);
  const form = useDraftForm(schema, fields, props.onChange);
  const { control } = form;
  const isNew = !lists.lineItems.some(line => line.id === lineId);
  const matchingLineCount = useMemo(
    () => findMatchingPaintLines(lists.lineItems, { id: lineId, description }).length,
    [lists.lineItems, lineId, description],
  );
  const sectionOptions = [
    ...lists.sections.map(section => ({ value: section.id, label: section.name })),
    { value: NO_SECTION, label: 'No section' },
  ];

  function changeKind(kind: LineKind): void {
    if (isNew) {
      const { unit, unitPrice } = resolvePricing(fields, kind, rates, locale);
      form.setValue('unit', unit);
      form.setValue('unitPrice', unitPrice, { shouldValidate: unitPrice !== '' });
    }
    form.setValue('kind', kind);
  }

  return (
    <Sheet
      title={isNew ? 'New line' : 'Edit line'}
      hasUnsavedChanges={isDraftDirty(draft)}
      onClose={props.onClose}
      headerAction={
        !isNew && (
          <IconButton
            icon={Trash}
            label="Delete line"
            variant="destructive"
            onPress={props.onDelete}
          />
        )
      }
      footer={
        <Button
          label={formatSaveLabel(fields, currency, locale)}
          onPress={form.handleSubmit(props.onSave)}
        />
      }
    >
      <SegmentedControl
        label="Kind"
        options={KIND_OPTIONS}
        value={fields.kind}
        onChange={changeKind}
      />
      <FormTextField control={control} name="description" label="Description" />
      {fields.kind === 'paint' && (
        <PaintFields form={form} fields={fields} matchingLineCount={matchingLineCount} />
      )}
      <Columns>
        <FormDecimalField control={control} name="quantity" label="Quantity" />
        <FormSelectField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />
        <FormDecimalField
          control={control}
          name="unitPrice"
          label="Price"
          prefix={getCurrencySymbol(currency, locale)}
        />
      </Columns>
      {fields.coatCount !== null && (
        <Controller
          control={control}
          name="coatCount"
          render={({ field: { value, onChange, ref }, fieldState }) => (
            <StepperField
              {...COAT_LIMITS}
              ref={ref}
              label="Coats"
              hint="The customer sees this. Change the quantity to match."
              value={value ?? ''}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      {lists.sections.length > 0 && (
        <FormSelectField
          control={control}
          name="sectionId"
          label="Section"
          options={sectionOptions}
        />
      )}
      <FormSwitchField control={control} name="taxable" label="Taxable" />
    </Sheet>
  );
}
