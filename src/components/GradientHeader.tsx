import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Gradient } from './Gradient';

export interface GradientHeaderProps {
  title?: string;
  subtitle?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** How far the gradient extends behind the content that follows it. */
  overlap?: number;
  children?: ReactNode;
}

export function GradientHeader({
  title,
  subtitle,
  actions,
  overlap = 0,
  children,
}: GradientHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const overlapStyle = overlap > 0 && {
    paddingBottom: spacing.md + overlap,
    marginBottom: -spacing.md - overlap,
  };
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top + spacing.xs },
        overlapStyle,
      ]}
    >
      <Gradient name="header" />
      {title !== undefined && (
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="title"
              color="onHeader"
              shrinkToFit
            >
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText color="onHeaderSecondary">{subtitle}</AppText>
            )}
          </View>
          {actions}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  titles: { flex: 1 },
});
