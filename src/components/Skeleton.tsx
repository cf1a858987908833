import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../styles/useTheme';

export interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  color?: 'border' | 'headerControl';
}

const PULSE_DURATION_MS = 800;

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  radius = 8,
  color = 'border',
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      testID="skeleton"
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors[color] },
        pulseStyle,
      ]}
    />
  );
}
