import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatDuration, MAX_RECORDING_DURATION_MS } from '../../domain/voice';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
import type { RecordingMeter } from './useVoiceRecorder';

const BARS_PER_SIDE = 17;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 68;

/** The newest level is in the centre; older ones move outwards and shrink. */
function listBarHeights(levels: number[]): number[] {
  return Array.from({ length: BARS_PER_SIDE * 2 + 1 }, (_, barIndex) => {
    const levelIndex = Math.abs(barIndex - BARS_PER_SIDE);
    const scale = 1 - (levelIndex / (BARS_PER_SIDE + 1)) ** 2;
    const height = (levels[levelIndex] ?? 0) * scale * MAX_BAR_HEIGHT;
    return Math.max(MIN_BAR_HEIGHT, height);
  });
}

export function RecordingStatus({
  durationMs,
  levels,
}: RecordingMeter): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      <AppText role="heading" variant="section">
        {t('smartEntry.voice.listening')}
      </AppText>
      <AppText role="timer" variant="caption" color="textSecondary">
        {`${formatDuration(durationMs)} / ${formatDuration(MAX_RECORDING_DURATION_MS)}`}
      </AppText>
      <View aria-hidden style={styles.meter}>
        {listBarHeights(levels).map((height, index) => (
          <View key={index} style={[styles.bar, { height }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { alignItems: 'center', gap: spacing.xxs },
  meter: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginVertical: spacing.sm,
  },
  bar: {
    width: 4,
    borderRadius: radii.round,
    backgroundColor: colors.chartLine,
  },
}));
