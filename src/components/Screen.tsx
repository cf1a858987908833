import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useTheme } from '../styles/useTheme';
import { useIsBehindOverlay } from './overlays/OverlayHost';

export interface ScreenProps {
  background?: 'background' | 'surface';
  /** Shrinks the screen above the keyboard. Set it on screens that have their own fields. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** A column that fills the display: usually a header, a `ScreenScrollView` or list, and a `Footer`. */
export function Screen({
  background = 'background',
  avoidsKeyboard = false,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const isBehindOverlay = useIsBehindOverlay();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard && !isBehindOverlay}
      style={[styles.screen, { backgroundColor: colors[background] }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
