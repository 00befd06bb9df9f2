import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useThemeColors } from '../hooks/useTheme';
import { ILLUSTRATION_COLORS } from '../theme';

const WIDTH = 170;
const HEIGHT = 140;

export function RollerIllustration({ width = WIDTH }: { width?: number }): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="self-center">
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          x={2}
          y={2}
          width={108}
          height={134}
          rx={12}
          fill={colors.card}
          stroke={colors.handle}
          strokeWidth={2}
        />
        <Rect x={18} y={22} width={44} height={8} rx={4} fill={colors.foreground} />
        <Path
          d="M20 46h66v22H20a3.7 3.7 0 0 1-1.5-7 4.6 4.6 0 0 1 0-8 3.7 3.7 0 0 1 1.5-7z"
          fill={ILLUSTRATION_COLORS.paint}
        />
        <Rect x={18} y={84} width={76} height={6} rx={3} fill={colors.border} />
        <Rect x={18} y={98} width={56} height={6} rx={3} fill={colors.border} />
        <Rect x={62} y={114} width={32} height={8} rx={4} fill={colors.positive} />
        <Path
          d="M150 56h14v32h-46v14"
          fill="none"
          stroke={colors['muted-foreground']}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Rect x={82} y={38} width={70} height={36} rx={9} fill={colors.primary} />
        <Rect x={111} y={100} width={14} height={38} rx={6} fill={ILLUSTRATION_COLORS.grip} />
      </Svg>
    </View>
  );
}
