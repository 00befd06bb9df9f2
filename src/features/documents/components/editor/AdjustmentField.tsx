import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { AdjustmentType } from '../../../../shared/domain/entities/document';
import { getCurrencySymbol } from '../../../../shared/domain/money';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { DecimalField, SegmentedControl } from '../../../../shared/ui';
import { inferAdjustmentType, removeUnitSign } from '../../domain/editor/dependentFields';
import type { EditorForm } from '../../hooks/editor/useEditorState';

const TYPE_FIELD_NAMES = { discount: 'discountType', depositRequested: 'depositType' } as const;

interface AdjustmentFieldProps {
  form: EditorForm;
  name: keyof typeof TYPE_FIELD_NAMES;
  label: string;
  currency: string;
  hint: string | undefined;
  /** The error of a rule that spans fields. The field's own error takes precedence. */
  contentError: string | undefined;
}

/** A number that is an amount or a percentage. */
export const AdjustmentField = memo(function AdjustmentFieldView(
  props: AdjustmentFieldProps,
): ReactElement {
  const { form, name, label, currency, hint, contentError } = props;
  const { control } = form;
  const { locale } = useDependencies();
  const { field, fieldState } = useController({ control, name });
  // The type sets the limits of the number.
  const { field: typeField } = useController({
    control,
    name: TYPE_FIELD_NAMES[name],
    rules: { deps: name },
  });
  const currencySymbol = getCurrencySymbol(currency, locale);

  function changeText(text: string): void {
    form.setValue(typeField.name, inferAdjustmentType(text, currencySymbol, typeField.value));
    field.onChange(text);
  }

  function changeType(type: AdjustmentType): void {
    form.setValue(name, removeUnitSign(field.value, locale));
    typeField.onChange(type);
  }

  return (
    <DecimalField
      ref={field.ref}
      label={label}
      placeholder="None"
      value={field.value}
      onChange={changeText}
      onBlur={field.onBlur}
      hint={hint}
      error={fieldState.error?.message ?? contentError}
      trailing={
        <View className="pr-px">
          <SegmentedControl
            label={`${label} as amount or percent`}
            options={[
              { value: 'amount', label: currencySymbol },
              { value: 'percent', label: '%' },
            ]}
            value={typeField.value}
            onChange={changeType}
          />
        </View>
      }
    />
  );
});
