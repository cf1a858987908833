import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncer';
import { useBackButton } from '../../hooks/useBackButton';
import { durationsMs, radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../AppText';
import { Backdrop } from './Backdrop';
import { useOverlayState } from './OverlayHost';
import { useOverlayProgress } from './useOverlayProgress';

export interface DialogProps {
  title: string;
  message?: string;
  /** An `IconBadge` above the title. */
  badge?: ReactNode;
  /** Buttons, pinned below the content. */
  actions?: ReactNode;
  /** When false, neither Back nor a tap outside closes the dialog. */
  isDismissible?: boolean;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  badge,
  actions,
  isDismissible = true,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTop, close } = useOverlayState();
  const progress = useOverlayProgress(durationsMs.short);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.96 + 0.04 * progress.get() }],
  }));

  function dismissDialog(): void {
    if (isDismissible) {
      close();
    }
  }

  useBackButton(dismissDialog, isTop);
  useAnnouncement(title);

  return (
    <View
      style={[
        styles.container,
        {
          paddingTop: insets.top + spacing.md,
          paddingBottom: insets.bottom + spacing.md,
        },
      ]}
    >
      <Backdrop onPress={dismissDialog} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissDialog}
        style={[styles.dialog, animatedStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {badge}
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textSecondary">{message}</AppText>
          )}
          {children}
        </ScrollView>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm },
  actions: { gap: spacing.xs },
}));
