import type { ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../styles/useTheme';

export interface AreaGradientProps {
  id: string;
}

/** An SVG definition: the fading fill below a line. */
export function AreaGradient({ id }: AreaGradientProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset={0} stopColor={colors.chartArea} stopOpacity={0.4} />
      <Stop offset={1} stopColor={colors.chartArea} stopOpacity={0} />
    </LinearGradient>
  );
}
