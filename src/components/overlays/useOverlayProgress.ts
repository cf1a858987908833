import { useEffect } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useOverlayState } from './OverlayHost';

/** Animates from 0 to 1 as the overlay opens, and back as it closes. */
export function useOverlayProgress(durationMs: number): SharedValue<number> {
  const { isClosing } = useOverlayState();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, { duration: durationMs }));
  }, [durationMs, isClosing, progress]);
  return progress;
}
