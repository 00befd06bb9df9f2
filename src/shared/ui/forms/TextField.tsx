import { clsx } from 'clsx';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, type TextInput, type TextInputProps, type View } from 'react-native';
import { Text } from '../components/Text';
import { FieldScopeContext } from '../hooks/useFieldScope';
import { FieldBox, FieldLayout, type FieldProps } from './Field';
import { Input } from './Input';

type ForwardedInputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'editable'
  | 'inputMode'
  | 'keyboardType'
  | 'maxLength'
  | 'multiline'
  | 'placeholder'
  | 'selectTextOnFocus'
  | 'testID'
  | 'textContentType'
>;

export interface TextFieldProps extends FieldProps, ForwardedInputProps {
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  /** Runs on the keyboard's return key, which otherwise moves to the next field. */
  onSubmit?: () => unknown;
  prefix?: string;
  suffix?: string;
  /** Controls at the edges of the box. */
  leading?: ReactNode;
  trailing?: ReactNode;
  inputStyle?: TextInputProps['style'];
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  className,
  ref,
  onChange,
  onBlur,
  onSubmit,
  prefix,
  suffix,
  leading,
  trailing,
  inputStyle,
  autoFocus,
  ...inputProps
}: TextFieldProps): ReactElement {
  const scope = useContext(FieldScopeContext);
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { multiline: isMultiline, editable: isEditable = true } = inputProps;
  const singleLineReturnKey = onSubmit ? 'done' : 'next';

  useImperativeHandle(
    ref,
    () => ({
      focus: () => {
        inputRef.current?.focus();
        scope?.revealField(fieldRef.current);
      },
    }),
    [scope],
  );

  useEffect(() => {
    const input = inputRef.current;
    if (!input || !isEditable) {
      return undefined;
    }
    scope?.inputs.add(input);
    return () => {
      scope?.inputs.delete(input);
    };
  }, [scope, isEditable]);

  // The native `autoFocus` prop ignores `selectTextOnFocus` on iOS.
  useEffect(() => {
    if (autoFocus) {
      inputRef.current?.focus();
    }
  }, [autoFocus]);

  // Runs again for `error`, because the message makes the field taller.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    scope?.setActiveField(fieldRef.current);
    scope?.revealField(fieldRef.current);
    return () => scope?.setActiveField(null);
  }, [scope, isFocused, error]);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  function handleSubmit(): void {
    if (onSubmit) {
      onSubmit();
    } else if (inputRef.current) {
      scope?.focusNextInput(inputRef.current);
    }
  }

  return (
    <FieldLayout
      ref={fieldRef}
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      hint={hint}
      className={className}
    >
      <FieldBox
        isFocused={isFocused}
        hasError={Boolean(error)}
        className={clsx(!leading && 'pl-3.5', !trailing && 'pr-3.5')}
      >
        {leading}
        {prefix ? (
          <Text tone="muted" className="pr-1">
            {prefix}
          </Text>
        ) : null}
        <Input
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          returnKeyType={isMultiline ? undefined : singleLineReturnKey}
          submitBehavior={isMultiline ? 'newline' : 'submit'}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          onSubmitEditing={isMultiline ? undefined : handleSubmit}
          style={[isMultiline && styles.multiline, inputStyle]}
        />
        {suffix ? (
          <Text variant="label" tone="muted" className="pl-1">
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </FieldBox>
    </FieldLayout>
  );
}

/** Holds the text as typed; parsing belongs to the form's schema. */
export function DecimalField(props: TextFieldProps): ReactElement {
  return <TextField keyboardType="decimal-pad" selectTextOnFocus autoCorrect={false} {...props} />;
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingTop: 12,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
