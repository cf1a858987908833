import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../styles/tokens';
import { useTheme } from '../../styles/useTheme';
import { useOverlayState } from './OverlayHost';

export interface BackdropProps {
  onPress(): void;
}

export function Backdrop({ onPress }: BackdropProps): ReactElement {
  const { colors } = useTheme();
  const { isClosing } = useOverlayState();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(
      withTiming(isClosing ? 0 : 1, { duration: durationsMs.medium }),
    );
  }, [isClosing, opacity]);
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
