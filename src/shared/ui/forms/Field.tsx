import { clsx } from 'clsx';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { FieldScopeContext } from '../hooks/useFieldScope';

/** Lets a form bring the user to a field that failed validation. */
export interface FieldHandle {
  focus: () => void;
}

export interface FieldProps {
  /** Shown above the control, and its accessible name. */
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Layout only, such as `flex-1`. */
  className?: string;
  ref?: Ref<FieldHandle>;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="secondary" weight="medium" tone="destructive">
      {message}
    </Text>
  ) : null;
}

type FieldLayoutProps = Omit<FieldProps, 'ref'> & { ref: Ref<View>; children: ReactNode };

export function FieldLayout({
  label,
  isLabelHidden = false,
  error,
  hint,
  className,
  ref,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <View ref={ref} collapsable={false} className={clsx('gap-1.5', className)}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

interface FieldBoxProps {
  isFocused?: boolean;
  hasError?: boolean;
  className?: string;
  children: ReactNode;
}

/** The border around an input. Its padding offsets the thicker focus border. */
export function FieldBox({
  isFocused = false,
  hasError = false,
  className,
  children,
}: FieldBoxProps): ReactElement {
  const validBorder = isFocused ? 'border-primary-text' : 'border-border';
  return (
    <View
      className={clsx(
        'rounded-xl bg-card',
        isFocused ? 'border-2 p-0' : 'border p-px',
        hasError ? 'border-destructive-foreground' : validBorder,
      )}
    >
      <View className={clsx('min-h-[46px] flex-row items-center', className)}>{children}</View>
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  text: string | undefined;
  placeholder: string;
  icon: IconComponent;
  onPress: () => void;
}

/** A field that displays its value and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  ref,
  ...layoutProps
}: PickerFieldProps): ReactElement {
  const scope = useContext(FieldScopeContext);
  const fieldRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => scope?.revealField(fieldRef.current) }), [scope]);
  const { label, error, hint } = layoutProps;

  return (
    <FieldLayout {...layoutProps} ref={fieldRef}>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityValue={{ text: text ?? placeholder }}
        accessibilityHint={error ?? hint}
        onPress={onPress}
        className="active:opacity-70"
      >
        <FieldBox hasError={Boolean(error)} className="gap-1 pl-3.5 pr-2.5">
          <Text tone={text ? 'default' : 'muted'} numberOfLines={2} className="flex-1">
            {text ?? placeholder}
          </Text>
          <Icon icon={icon} tone="muted" size={18} />
        </FieldBox>
      </Pressable>
    </FieldLayout>
  );
}
