import { clsx } from 'clsx';
import type Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../hooks/useTheme';
import { FILL_CLASSES, type FillTone, type Tone, TONES } from '../theme';

export type IconComponent = typeof Plus;

interface IconProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

function IconView({ icon: Glyph, tone = 'default', size = 20 }: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[TONES[tone].color]} />
    </View>
  );
}

/**
 * Decorative: the control or text beside it carries the meaning. It is memoized because
 * react-native-svg converts the props of every shape on each render.
 */
export const Icon = memo(IconView);

const TILE_SIZES = {
  small: { className: 'h-6 w-6 rounded-full', iconSize: 14 },
  medium: { className: 'h-10 w-10 rounded-xl', iconSize: 20 },
  large: { className: 'h-16 w-16 rounded-[20px]', iconSize: 30 },
};

interface IconTileProps {
  icon: IconComponent;
  tone?: FillTone;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, tone = 'accent', size = 'medium' }: IconTileProps): ReactElement {
  const { className, iconSize } = TILE_SIZES[size];
  return (
    <View className={clsx('items-center justify-center', className, FILL_CLASSES[tone])}>
      <Icon icon={icon} tone={tone} size={iconSize} />
    </View>
  );
}
