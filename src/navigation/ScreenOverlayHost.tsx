import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import {
  OverlayHost,
  useIsBehindOverlay,
} from '../components/overlays/OverlayHost';

/** Turns off iOS's swipe-back under an overlay, where it would remove the screen and the overlay's input with it. */
function SwipeBackGuard(): null {
  const navigation = useNavigation();
  const isBehindOverlay = useIsBehindOverlay();
  useEffect(() => {
    if (isBehindOverlay) {
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: true });
    }
  }, [isBehindOverlay, navigation]);
  return null;
}

export function ScreenOverlayHost({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <OverlayHost isFocused={useIsFocused()}>
      <SwipeBackGuard />
      {children}
    </OverlayHost>
  );
}
