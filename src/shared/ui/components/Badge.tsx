import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FILL_CLASSES, type FillTone } from '../theme';
import { Text } from './Text';

const BADGE_FILLS = {
  draft: 'muted',
  sent: 'accent',
  success: 'success',
  converted: 'converted',
  declined: 'warning',
  destructive: 'destructive',
} satisfies Record<string, FillTone>;

export type BadgeTone = keyof typeof BADGE_FILLS;

export function Badge({ label, tone }: { label: string; tone: BadgeTone }): ReactElement {
  const fill = BADGE_FILLS[tone];
  // The outer row keeps the pill from stretching in a column.
  return (
    <View className="flex-row">
      <View className={clsx('rounded-full px-2.5 py-0.5', FILL_CLASSES[fill])}>
        <Text variant="caption" weight="semibold" tone={fill}>
          {label}
        </Text>
      </View>
    </View>
  );
}
