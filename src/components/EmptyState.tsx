import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Illustration, type IllustrationProps } from './Illustration';

export interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  /** The buttons that fill the state. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  children,
  ...illustrationProps
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration {...illustrationProps} />
      <View style={styles.text}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, padding: spacing.xxs, paddingTop: spacing.sm },
  text: { gap: spacing.xs },
  message: { lineHeight: 22 },
  actions: { gap: spacing.sm },
});
