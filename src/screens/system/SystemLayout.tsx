import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Emblem } from '../../components/Emblem';
import { Footer } from '../../components/Footer';
import { GradientHeader } from '../../components/GradientHeader';
import { OverlayHost } from '../../components/overlays/OverlayHost';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { spacing } from '../../styles/tokens';

export interface SystemLayoutProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Why the last action failed; shown above `actions`. */
  failureMessage?: string;
  actions: ReactNode;
  children: ReactNode;
}

const MIN_TALL_FRAME_HEIGHT = 720;

/** A screen that stands outside the navigator, and so hosts its own sheets. */
export function SystemLayout({
  icon,
  title,
  message,
  failureMessage,
  actions,
  children,
}: SystemLayoutProps): ReactElement {
  const isTall = useSafeAreaFrame().height >= MIN_TALL_FRAME_HEIGHT;
  const header = (
    <GradientHeader>
      <View style={isTall && styles.tallPicture}>
        <Emblem icon={icon} size={isTall ? 96 : 56} />
      </View>
    </GradientHeader>
  );
  return (
    <OverlayHost>
      <Screen>
        <ScreenScrollView header={header}>
          <View style={styles.titles}>
            <AppText role="heading" variant={isTall ? 'title' : 'section'}>
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          {children}
        </ScreenScrollView>
        <Footer>
          {failureMessage !== undefined && (
            <Banner tone="error" message={failureMessage} />
          )}
          {actions}
        </Footer>
      </Screen>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  tallPicture: { paddingVertical: spacing.xl },
  titles: { gap: spacing.xs, marginTop: spacing.xs },
});
