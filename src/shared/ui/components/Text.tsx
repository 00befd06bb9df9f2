import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type Tone, TONES } from '../theme';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

interface VariantStyle {
  className: string;
  weight: keyof typeof WEIGHT_CLASSES;
  tone?: Tone;
  isTabular?: boolean;
  maxScale?: number;
}

const VARIANTS = {
  title: {
    className: 'text-[28px] leading-[34px] tracking-[-0.5px]',
    weight: 'bold',
    maxScale: 1.4,
  },
  heading: {
    className: 'text-[20px] leading-[26px] tracking-[-0.2px]',
    weight: 'bold',
    maxScale: 1.6,
  },
  headerTitle: { className: 'text-[17px] leading-[22px]', weight: 'bold', maxScale: 1.4 },
  body: { className: 'text-[16px] leading-[22px]', weight: 'regular' },
  bodyStrong: { className: 'text-[16px] leading-[22px]', weight: 'semibold' },
  callout: { className: 'text-[15px] leading-[20px]', weight: 'medium' },
  label: { className: 'text-[14px] leading-[20px]', weight: 'medium' },
  secondary: { className: 'text-[13px] leading-[18px]', weight: 'regular', tone: 'muted' },
  caption: { className: 'text-[12px] leading-[16px]', weight: 'regular', tone: 'muted' },
  sectionLabel: {
    className: 'text-[12px] uppercase leading-[16px] tracking-[0.6px]',
    weight: 'semibold',
    tone: 'muted',
  },
  amount: { className: 'text-[16px] leading-[22px]', weight: 'semibold', isTabular: true },
  amountMedium: {
    className: 'text-[24px] leading-[30px] tracking-[-0.3px]',
    weight: 'bold',
    isTabular: true,
    maxScale: 1.4,
  },
  amountLarge: {
    className: 'text-[34px] leading-[40px] tracking-[-0.8px]',
    weight: 'bold',
    isTabular: true,
    maxScale: 1.2,
  },
} satisfies Record<string, VariantStyle>;

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: keyof typeof WEIGHT_CLASSES;
  isTabular?: boolean;
}

/** Use `className` for layout only: size, weight and color come from the other props. */
export function Text({
  variant = 'body',
  tone,
  weight,
  isTabular,
  className,
  ...textProps
}: TextProps): ReactElement {
  const defaults: VariantStyle = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxScale ?? 2}
      className={clsx(
        defaults.className,
        WEIGHT_CLASSES[weight ?? defaults.weight],
        TONES[tone ?? defaults.tone ?? 'default'].className,
        className,
      )}
      // NativeWind resolves every class again whenever `style` is a new object or array.
      style={(isTabular ?? defaults.isTabular) ? styles.tabular : undefined}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
