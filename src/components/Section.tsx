import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens';
import { AppText } from './AppText';

export interface SectionProps {
  title: string;
  /** A `minor` section has a small grey title, as in a grouped list. */
  variant?: 'major' | 'minor';
  /** Shown at the end of the title row, usually a `Pill` or a total. */
  accessory?: ReactNode;
  children?: ReactNode;
}

const TITLE_PROPS = {
  major: { variant: 'section' },
  minor: { variant: 'caption', weight: 'medium', color: 'textSecondary' },
} as const;

export function Section({
  title,
  variant = 'major',
  accessory,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles[variant]}>
      <View style={styles.titleRow}>
        <AppText role="heading" {...TITLE_PROPS[variant]} style={styles.title}>
          {title}
        </AppText>
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  major: { gap: spacing.sm, marginTop: spacing.xxs },
  minor: { gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  accessory: { maxWidth: '60%' },
});
