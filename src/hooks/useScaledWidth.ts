import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** The display's width divided by the font scale: enlarged text leaves as little room as a narrower phone. */
export function useScaledWidth(): number {
  return useSafeAreaFrame().width / useWindowDimensions().fontScale;
}
