import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { useLayoutSize } from '../../src/hooks/useLayoutSize';

export interface PhoneProps {
  children: ReactNode;
}

const NOTCHED_INSETS = { top: 47, right: 0, bottom: 30, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_NOTCHED_WIDTH = 360;

/** Gives the app the frame and safe area of a phone. */
export function Phone({ children }: PhoneProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <main className="phone">
      <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext
            value={
              width < MIN_NOTCHED_WIDTH ? SMALL_PHONE_INSETS : NOTCHED_INSETS
            }
          >
            {width > 0 && children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </main>
  );
}
