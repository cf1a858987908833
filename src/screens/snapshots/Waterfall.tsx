import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import type { ChangeBreakdown } from '../../domain/snapshotChange';
import { buildWaterfall } from '../../domain/waterfall';
import { radii } from '../../styles/tokens';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { ChangeRow } from './ChangeRow';

export interface WaterfallProps {
  breakdown: ChangeBreakdown;
  /** Shows a sentence under each part. */
  isExplained: boolean;
}

const PARTS = [
  { name: 'cashFlow', color: 'green' },
  { name: 'residual', color: 'cyan' },
  { name: 'fxEffect', color: 'violet' },
] as const;

const BAR_HEIGHT = 8;

/** The parts keep their decimals: rounded to whole units, they would not always sum to the change. */
export function Waterfall({
  breakdown,
  isExplained,
}: WaterfallProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { categoryColors } = useTheme();
  const partsMinor = PARTS.map(({ name }) => breakdown[`${name}Minor`]);
  const bars = buildWaterfall(partsMinor);
  return (
    <>
      {PARTS.map(({ name, color }, index) => {
        const amountMinor = partsMinor[index];
        const { offset, length } = bars[index];
        const { fill } = categoryColors[amountMinor < 0 ? 'coral' : color];
        return (
          <View key={name} accessible style={styles.part}>
            <ChangeRow label={t(`snapshots.change.parts.${name}`)}>
              <AmountText
                amountMinor={amountMinor}
                sign="always"
                variant="body"
                weight="semiBold"
              />
            </ChangeRow>
            <View aria-hidden style={styles.track}>
              <View style={{ flex: offset }} />
              {amountMinor !== 0 && (
                <View
                  style={[styles.bar, { flex: length, backgroundColor: fill }]}
                />
              )}
              <View style={{ flex: Math.max(0, 1 - offset - length) }} />
            </View>
            {isExplained && (
              <AppText variant="caption" color="textSecondary">
                {t(`snapshots.change.explanations.${name}`)}
              </AppText>
            )}
          </View>
        );
      })}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  part: { gap: 6 },
  track: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  bar: { minWidth: BAR_HEIGHT, borderRadius: radii.round },
}));
