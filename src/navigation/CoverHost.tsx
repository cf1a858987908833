import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type FocusEvent } from 'react-native';
import { useBackButton } from '../hooks/useBackButton';
import { IsCoveredContext, useIsCovered } from '../hooks/useIsCovered';

export interface CoverHostProps {
  /** An opaque screen, or `null` to show `children`. */
  cover: ReactElement | null;
  children: ReactNode;
}

function blurTarget({ target }: FocusEvent): void {
  if (typeof target === 'object') {
    target.blur();
  }
}

/** Keeps `children` mounted under `cover`, so their input survives, but out of reach of touch, focus, Back and screen readers. */
export function CoverHost({ cover, children }: CoverHostProps): ReactElement {
  const isHostCovered = useIsCovered();
  const hasCover = cover !== null;

  // Left unhandled, Back would pop the navigator, or finish the activity and with it the unsaved input.
  useBackButton(() => {}, hasCover);
  useEffect(() => {
    if (hasCover) {
      Keyboard.dismiss();
    }
  }, [hasCover]);

  return (
    <>
      <View
        aria-hidden={hasCover}
        collapsable={false}
        onFocus={hasCover ? blurTarget : undefined}
        style={[styles.content, hasCover && styles.coveredContent]}
      >
        <IsCoveredContext value={isHostCovered || hasCover}>
          {children}
        </IsCoveredContext>
      </View>
      {hasCover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  coveredContent: { pointerEvents: 'none' },
});
