import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Emblem } from '../../components/Emblem';
import { FailureBanner } from '../../components/FailureBanner';
import { Footer } from '../../components/Footer';
import { GradientHeader } from '../../components/GradientHeader';
import { OverlayHost } from '../../components/overlays/OverlayHost';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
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

/** A screen that stands outside the navigator, and so hosts its own sheets. */
export function SystemLayout({
  icon,
  title,
  message,
  failureMessage,
  actions,
  children,
}: SystemLayoutProps): ReactElement {
  const { isShort } = useCompactDisplay();
  const header = (
    <GradientHeader>
      <View style={!isShort && styles.tallPicture}>
        <Emblem icon={icon} />
      </View>
    </GradientHeader>
  );
  return (
    <OverlayHost>
      <Screen>
        <ScreenScrollView header={header}>
          <View style={styles.titles}>
            <AppText role="heading" variant={isShort ? 'section' : 'title'}>
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          {children}
        </ScreenScrollView>
        <Footer>
          {failureMessage !== undefined && (
            <FailureBanner message={failureMessage} />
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
