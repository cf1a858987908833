import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useLayoutSize } from '../hooks/useLayoutSize';
import type { Theme } from '../styles/theme';
import { useTheme } from '../styles/useTheme';

export interface GradientProps {
  name: keyof Theme['gradients'];
}

/** The line through the centre at `angleDegrees` whose ends give two opposite corners the end colors. */
function getGradientLine(
  width: number,
  height: number,
  angleDegrees: number,
): Record<'x1' | 'y1' | 'x2' | 'y2', number> {
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  const halfLength = (width * sine + height * cosine) / 2;
  return {
    x1: width / 2 - halfLength * sine,
    y1: height / 2 + halfLength * cosine,
    x2: width / 2 + halfLength * sine,
    y2: height / 2 - halfLength * cosine,
  };
}

/** Fills its parent. A rounded parent needs `overflow: 'hidden'`. */
export function Gradient({ name }: GradientProps): ReactElement {
  const { angleDegrees, stops } = useTheme().gradients[name];
  const { width, height, onLayout } = useLayoutSize();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.fill, width === 0 && { backgroundColor: stops[2].color }]}
    >
      <Svg width={Math.ceil(width)} height={Math.ceil(height)}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            {...getGradientLine(width, height, angleDegrees)}
          >
            {stops.map(({ color, offset }) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          width={Math.ceil(width)}
          height={Math.ceil(height)}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
