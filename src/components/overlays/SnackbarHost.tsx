import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncer } from '../../hooks/useAnnouncer';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useScreenReader } from '../../hooks/useScreenReader';
import { durationsMs, radii, sizes, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface SnackbarOptions {
  message: string;
  action?: { label: string; onPress(): void };
  /** The height of a footer to stay above, without the safe area. The default clears the tab bar or one button. */
  bottomOffset?: number;
}

export interface SnackbarHostProps {
  children: ReactNode;
}

const TIMEOUT_MS = 5_000;
const SCREEN_READER_TIMEOUT_MS = 15_000;

const SnackbarContext = createContext<
  ((options: SnackbarOptions) => void) | null
>(null);

export function SnackbarHost({ children }: SnackbarHostProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenReaderEnabled = useScreenReader();
  const announceMessage = useAnnouncer();
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);

  useEffect(() => {
    if (snackbar) {
      // The keyboard would cover the snackbar.
      Keyboard.dismiss();
      announceMessage(snackbar.message);
      const timer = setTimeout(
        () => setSnackbar(null),
        isScreenReaderEnabled ? SCREEN_READER_TIMEOUT_MS : TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [snackbar, isScreenReaderEnabled, announceMessage]);

  function runAction(): void {
    setSnackbar(null);
    snackbar?.action?.onPress();
  }

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && (
        <View
          style={[
            styles.container,
            {
              bottom:
                insets.bottom +
                (snackbar.bottomOffset ?? sizes.tabBar) +
                spacing.sm,
            },
          ]}
        >
          <Animated.View
            role="status"
            entering={FadeInDown.duration(durationsMs.short)}
            style={styles.snackbar}
          >
            <AppText
              weight="medium"
              color="onSurfaceStrong"
              style={styles.message}
            >
              {snackbar.message}
            </AppText>
            {snackbar.action && (
              <Touchable onPress={runAction} style={styles.action}>
                <AppText weight="bold" color="onTile">
                  {snackbar.action.label}
                </AppText>
              </Touchable>
            )}
          </Animated.View>
        </View>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): (options: SnackbarOptions) => void {
  return useRequiredContext(SnackbarContext, 'SnackbarHost');
}

const useStyles = createThemedStyles(({ colors, shadows, isDark }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
  },
  snackbar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceStrong,
    boxShadow: shadows.raised,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  action: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
}));
