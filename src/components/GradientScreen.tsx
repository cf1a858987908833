import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Footer } from './Footer';
import { Gradient } from './Gradient';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

export interface GradientScreenProps {
  picture: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** One centred message on the header gradient, which fills the display. */
export function GradientScreen({
  picture,
  title,
  message,
  footer,
  children,
}: GradientScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <Gradient name="header" />
      <ScreenScrollView
        contentStyle={[styles.content, { paddingTop: insets.top + spacing.md }]}
      >
        <View style={styles.picture}>{picture}</View>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            color="onHeader"
            align="center"
          >
            {title}
          </AppText>
          <AppText color="onHeaderSecondary" align="center">
            {message}
          </AppText>
        </View>
        {children}
      </ScreenScrollView>
      <Footer>{footer}</Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  picture: { alignItems: 'center', marginBottom: spacing.xxs },
  titles: { gap: spacing.xs, marginBottom: spacing.md },
});
