import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../styles/tokens';
import { useKeyboardVisibility } from './useKeyboardVisibility';

/** The padding that keeps bottom content clear of the home indicator, which an open keyboard covers. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return useKeyboardVisibility()
    ? spacing.sm
    : Math.max(insets.bottom + spacing.xxs, spacing.md);
}
