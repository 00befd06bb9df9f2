import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

export interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group; it is not displayed. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-xl bg-muted px-[3px]"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-[44px] min-w-[44px] grow py-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[9px] border px-1 py-1',
                isSelected ? 'border-border bg-raised' : 'border-muted bg-muted',
              )}
            >
              <Text variant="label" weight="semibold" tone={isSelected ? 'default' : 'muted'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
