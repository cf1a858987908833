import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../styles/useTheme';

export interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={colors.tile} />
        <Path
          d="M15 44 L27 31 L36 37 L50 20"
          fill="none"
          stroke={colors.onTile}
          strokeWidth={3}
          strokeDasharray="3 5"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={15} cy={44} r={5} fill={colors.lavender} />
        <Circle cx={50} cy={20} r={6} fill={colors.lime} />
      </Svg>
    </View>
  );
}
