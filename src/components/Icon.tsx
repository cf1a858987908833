import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../styles/theme';
import { useTheme } from '../styles/useTheme';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  strokeWidth = 1.9,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
