import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsCovered } from './useIsCovered';

/** Returns a stable function that has the screen reader speak `message`. It is silent under the lock. */
export function useAnnouncer(): (message: string) => void {
  const isCovered = useIsCovered();
  // A request that started before the app locked can finish after it.
  const isCoveredRef = useRef(isCovered);
  useLayoutEffect(() => {
    isCoveredRef.current = isCovered;
  }, [isCovered]);
  return useCallback(message => {
    if (!isCoveredRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, []);
}

/** Has the screen reader speak `message` on mount, and whenever it changes. */
export function useAnnouncement(message: string): void {
  const announceMessage = useAnnouncer();
  useEffect(() => announceMessage(message), [announceMessage, message]);
}
