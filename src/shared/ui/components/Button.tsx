import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, useWindowDimensions, View } from 'react-native';
import { type PressHandler, usePendingPress } from '../hooks/usePendingPress';
import { useThemeColors } from '../hooks/useTheme';
import { type Tone, TONES } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'onPrimary' },
  secondary: { className: 'border border-border bg-card', tone: 'default' },
  tonal: { className: 'bg-accent', tone: 'accent' },
  ghost: { className: '', tone: 'primary' },
  destructive: { className: 'bg-destructive', tone: 'destructive' },
  ghostDestructive: { className: '', tone: 'destructive' },
} satisfies Record<string, { className: string; tone: Tone }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ControlProps {
  /** The visible text, where the control shows one, and the accessible name. */
  label: string;
  onPress: PressHandler;
  isDisabled?: boolean;
  isLoading?: boolean;
  testID?: string;
}

interface ButtonProps extends ControlProps {
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  accessibilityLabel?: string;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

interface PressTargetProps extends ControlProps {
  className: string;
  icon: IconComponent | undefined;
  iconSize: number;
  tone: Tone;
  children?: ReactElement;
}

function PressTarget({
  label,
  onPress,
  isDisabled = false,
  isLoading = false,
  testID,
  className,
  icon,
  iconSize,
  tone,
  children,
}: PressTargetProps): ReactElement {
  const colors = useThemeColors();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isBusy = isLoading || isPending;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      testID={testID}
      className={clsx(
        'items-center justify-center active:opacity-70',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? (
        <View aria-hidden>
          <ActivityIndicator color={colors[TONES[tone].color]} />
        </View>
      ) : (
        icon && <Icon icon={icon} tone={tone} size={iconSize} />
      )}
      {children}
    </Pressable>
  );
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel,
  className,
  ...controlProps
}: ButtonProps): ReactElement {
  const { className: variantClassName, tone } = VARIANTS[variant];
  const isCompact = size === 'compact';
  return (
    <PressTarget
      {...controlProps}
      label={accessibilityLabel ?? label}
      icon={icon}
      iconSize={18}
      tone={tone}
      className={clsx(
        'flex-row gap-2 rounded-[14px] px-3 py-2',
        isCompact ? 'min-h-[44px]' : 'min-h-[52px]',
        variantClassName,
        className,
      )}
    >
      <Text
        variant={isCompact ? 'callout' : 'body'}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </PressTarget>
  );
}

const ICON_VARIANTS = {
  primary: VARIANTS.primary,
  secondary: VARIANTS.secondary,
  ghost: { className: '', tone: 'muted' },
  destructive: { className: VARIANTS.secondary.className, tone: 'destructive' },
} satisfies Record<string, { className: string; tone: Tone }>;

interface IconButtonProps extends ControlProps {
  icon: IconComponent;
  variant?: keyof typeof ICON_VARIANTS;
  tone?: Tone;
}

export function IconButton({
  variant = 'secondary',
  tone,
  ...controlProps
}: IconButtonProps): ReactElement {
  const defaults = ICON_VARIANTS[variant];
  return (
    <PressTarget
      {...controlProps}
      iconSize={20}
      tone={tone ?? defaults.tone}
      className={clsx('h-11 w-11 rounded-full', defaults.className)}
    />
  );
}

/** Put up to four in a `flex-row flex-wrap gap-2` view. */
export function ActionTile(props: ControlProps & { icon: IconComponent }): ReactElement {
  const isNarrow = useWindowDimensions().width < 360;
  return (
    <PressTarget
      {...props}
      iconSize={20}
      tone="primary"
      className="min-h-[62px] grow gap-1 rounded-2xl border border-border bg-card px-1 py-2"
    >
      {/* Tiles grow from their content's width, so the minimum keeps them equally wide. */}
      <Text
        variant="secondary"
        weight="semibold"
        tone="default"
        className={clsx('text-center', isNarrow ? 'min-w-[50px]' : 'min-w-[62px]')}
      >
        {props.label}
      </Text>
    </PressTarget>
  );
}
