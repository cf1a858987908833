import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 760;

/** Whether the phone is too narrow or too short for the regular layout. */
export function useCompactDisplay(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useSafeAreaFrame();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
