import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { type PressHandler, usePendingPress } from '../hooks/usePendingPress';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** In characters. */
const MAX_SHORT_VALUE_LENGTH = 9;
const TRAILING_WIDTH = 48;

/** In points at the default text size. In a narrower window the value moves under the title. */
function getMinInlineWidth({
  value,
  leading,
  trailing,
}: Pick<ListRowProps, 'value' | 'leading' | 'trailing'>): number {
  const minWidth = value && value.length > MAX_SHORT_VALUE_LENGTH ? 350 : 280;
  return value && leading && trailing ? minWidth + TRAILING_WIDTH : minWidth;
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleTone?: Tone;
  /** Usually an `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  /** An amount or other short text at the end of the row. */
  value?: string;
  /** Non-interactive content under the value, such as a `Badge`. */
  accessory?: ReactNode;
  /** A control of its own, rendered beside the pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: PressHandler;
  onLongPress?: () => void;
  isDisabled?: boolean;
  role?: 'button' | 'link' | 'radio' | 'checkbox';
  /** The state of a `radio` or `checkbox` row. */
  isChecked?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  titleTone,
  leading,
  value,
  accessory,
  trailing,
  hasChevron = false,
  onPress,
  onLongPress,
  isDisabled = false,
  role = 'button',
  isChecked,
  accessibilityLabel,
  testID,
}: ListRowProps): ReactElement {
  const { handlePress } = usePendingPress(onPress);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < getMinInlineWidth({ value, leading, trailing });
  const rowClassName = clsx(
    'min-h-[52px] flex-1 flex-row items-center gap-3 py-3 pl-4',
    !trailing && 'pr-4',
    isDisabled && 'opacity-40',
  );
  const content = (
    <>
      {leading}
      <View className={clsx('flex-1', isStacked ? 'gap-1' : 'flex-row items-center gap-3')}>
        <View className={clsx('gap-0.5', !isStacked && 'flex-1')}>
          <Text variant="bodyStrong" tone={titleTone} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value || accessory ? (
          <View
            className={clsx(
              'gap-0.5',
              isStacked
                ? 'flex-row flex-wrap items-center justify-between'
                : 'max-w-[60%] items-end',
            )}
          >
            {value ? <Text variant="amount">{value}</Text> : null}
            {accessory}
          </View>
        ) : null}
      </View>
      {hasChevron && <Icon icon={ChevronRight} tone="muted" size={18} />}
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role={role}
          aria-label={accessibilityLabel}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={handlePress}
          onLongPress={onLongPress}
          testID={testID}
          className={clsx(rowClassName, 'active:bg-muted')}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible testID={testID} className={rowClassName}>
          {content}
        </View>
      )}
      {trailing ? <View className="px-1">{trailing}</View> : null}
    </View>
  );
}
