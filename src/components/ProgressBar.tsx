import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../styles/tokens';
import { createThemedStyles } from '../styles/useTheme';
import { AppText } from './AppText';

export interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({
  label,
  fraction,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="caption" weight="medium" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  track: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.chartLine,
  },
}));
