import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { durationsMs } from '../../styles/tokens';
import { useTheme } from '../../styles/useTheme';
import { useOverlayProgress } from './useOverlayProgress';

export interface BackdropProps {
  onPress(): void;
}

export function Backdrop({ onPress }: BackdropProps): ReactElement {
  const { colors } = useTheme();
  const progress = useOverlayProgress(durationsMs.medium);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim },
        animatedStyle,
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
