import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../components/Text';
import { FieldError, type FieldProps } from './Field';

export interface SwitchFieldProps extends Pick<
  FieldProps,
  'label' | 'hint' | 'error' | 'className'
> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the touch target. Inside a `ListGroup`, pass `className="px-4 py-2"`. */
export function SwitchField({
  label,
  hint,
  error,
  className,
  value,
  onChange,
  isDisabled = false,
}: SwitchFieldProps): ReactElement {
  return (
    <View className={className}>
      <Pressable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hint}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        className={clsx(
          'min-h-[44px] flex-row items-center gap-3 active:opacity-70',
          isDisabled && 'opacity-40',
        )}
      >
        <View className="flex-1 gap-0.5">
          <Text weight="medium">{label}</Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </View>
        <View
          className={clsx(
            'w-[51px] rounded-full p-0.5',
            value ? 'items-end bg-primary' : 'items-start bg-handle',
          )}
        >
          <View className="h-[27px] w-[27px] rounded-full bg-primary-foreground" />
        </View>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}
