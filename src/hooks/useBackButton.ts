import { useEffect, useEffectEvent } from 'react';
import { useIsCovered } from './useIsCovered';
import { useServices } from './useServices';

/** Consumes Android's Back button while `isEnabled`. The most recently enabled handler that is not covered wins. */
export function useBackButton(
  onPress: () => void,
  isEnabled: boolean = true,
): void {
  const { backButton } = useServices();
  const isCovered = useIsCovered();
  const handlePress = useEffectEvent(() => {
    if (isCovered) {
      return false;
    }
    onPress();
    return true;
  });
  useEffect(() => {
    if (isEnabled) {
      return backButton.subscribe(() => handlePress());
    }
  }, [backButton, isEnabled]);
}
