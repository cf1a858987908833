import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../styles/useTheme';
import type { PlotPoint } from './plotLayout';

export interface PointMarkerProps {
  point: Pick<PlotPoint, 'x' | 'y' | 'pointType' | 'isIncomplete'>;
  radius: number;
}

/** An SVG element: a solid dot for a complete snapshot, and a ring for any other point. */
export function PointMarker({ point, radius }: PointMarkerProps): ReactElement {
  const { colors } = useTheme();
  const circle = { cx: point.x, cy: point.y, r: radius };
  const isSnapshot = point.pointType === 'snapshot';
  if (isSnapshot && !point.isIncomplete) {
    return <Circle {...circle} fill={colors.textPrimary} />;
  }
  return (
    <Circle
      {...circle}
      fill={colors.surface}
      stroke={isSnapshot ? colors.warning : colors.chartLine}
      strokeWidth={2}
    />
  );
}
