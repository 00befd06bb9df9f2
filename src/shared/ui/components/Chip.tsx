import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
// React Native's own ScrollView loses its gesture to a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When given, the chip is one choice among several; otherwise it is a button. */
  isSelected?: boolean;
  icon?: IconComponent;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactElement {
  const tone = isSelected ? 'onPrimary' : 'muted';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[44px] justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-[36px] min-w-[44px] flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <Text variant="label" weight="semibold" tone={tone}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Scrolls sideways and extends through the 20-point padding of its screen or sheet. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} className="-mx-5 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-5">{children}</View>
      </ScrollView>
    </View>
  );
}
