import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, spacing } from '../styles/tokens';
import { createThemedStyles } from '../styles/useTheme';

export interface CardProps extends ViewProps {
  /** An `inset` card lies inside another card or a sheet. */
  variant?: 'raised' | 'inset';
}

export function Card({
  variant = 'raised',
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  raised: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  inset: { borderRadius: radii.control, backgroundColor: colors.surfaceInset },
}));
