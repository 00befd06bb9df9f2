import type { ReactElement, Ref } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { SegmentedControl, type SegmentedControlProps } from '../components/SegmentedControl';
import { DateField, type DateFieldProps } from './DateField';
import type { FieldHandle } from './Field';
import { SelectField, type SelectFieldProps } from './SelectField';
import { StepperField, type StepperFieldProps } from './StepperField';
import { SwitchField, type SwitchFieldProps } from './SwitchField';
import { DecimalField, TextField, type TextFieldProps } from './TextField';

/** `Output` is the resolver's result, which may differ from the `Values` being edited. */
type FormProps<Props extends { value: unknown }, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onBlur' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Props['value']>;
};

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  error: string | undefined;
  ref: Ref<FieldHandle>;
}

function useBinding<Values extends FieldValues, Output, Value>(
  control: Control<Values, unknown, Output>,
  name: FieldPathByValue<Values, Value>,
): Binding<Value> {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref } = field;
  // FieldPathByValue guarantees the type, which TypeScript cannot resolve for generic `Values`.
  return { value: value as Value, onChange, onBlur, ref, error: fieldState.error?.message };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormProps<TextFieldProps, Values, Output>): ReactElement {
  return <TextField {...fieldProps} {...useBinding(control, name)} />;
}

export function FormDecimalField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormProps<TextFieldProps, Values, Output>): ReactElement {
  return <DecimalField {...fieldProps} {...useBinding(control, name)} />;
}

export function FormStepperField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormProps<StepperFieldProps, Values, Output>): ReactElement {
  return <StepperField {...fieldProps} {...useBinding(control, name)} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormProps<SelectFieldProps<string>, Values, Output>): ReactElement {
  const { value, onChange, error, ref } = useBinding(control, name);
  return <SelectField {...fieldProps} value={value} onChange={onChange} error={error} ref={ref} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormProps<DateFieldProps, Values, Output>): ReactElement {
  const { value, onChange, error, ref } = useBinding(control, name);
  return <DateField {...fieldProps} value={value} onChange={onChange} error={error} ref={ref} />;
}

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormProps<SwitchFieldProps, Values, Output>): ReactElement {
  const { value, onChange, error } = useBinding(control, name);
  return <SwitchField {...fieldProps} value={value} onChange={onChange} error={error} />;
}

export function FormSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  ...controlProps
}: FormProps<SegmentedControlProps<string>, Values, Output>): ReactElement {
  const { value, onChange } = useBinding(control, name);
  return <SegmentedControl {...controlProps} value={value} onChange={onChange} />;
}
