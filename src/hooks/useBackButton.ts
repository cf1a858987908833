import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Consumes Android's Back button while `isEnabled`. The most recently enabled handler wins. */
export function useBackButton(
  onPress: () => void,
  isEnabled: boolean = true,
): void {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (isEnabled) {
      return backButton.subscribe(() => {
        handlePress();
        return true;
      });
    }
  }, [backButton, isEnabled]);
}
