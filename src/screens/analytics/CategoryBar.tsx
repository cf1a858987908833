import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { CategoryBadge } from '../../components/CategoryBadge';
import type { CategorySegment } from '../../components/charts/useCategorySegments';
import { IncompleteTag } from '../../components/IncompleteTag';
import { Touchable } from '../../components/Touchable';
import type { CategoryTotal } from '../../domain/cashFlow';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { radii, sizes, spacing } from '../../styles/tokens';

export interface CategoryBarProps {
  segment: CategoryTotal & CategorySegment;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  onPress(): void;
}

/** Below this `useScaledWidth`, the name needs the badge's room. */
const MIN_WIDTH_WITH_BADGE = 340;

export function CategoryBar({
  segment: { category, fill, shareText, hasTotal, totalMinor, excludedCount },
  fraction,
  onPress,
}: CategoryBarProps): ReactElement {
  const { t } = useTranslation();
  const hasBadge = useScaledWidth() >= MIN_WIDTH_WITH_BADGE;
  return (
    <Touchable
      accessibilityHint={t('analytics.spending.showTransactions')}
      onPress={onPress}
      style={styles.row}
    >
      {hasBadge && <CategoryBadge category={category} size={36} />}
      <View style={styles.content}>
        <View style={styles.figures}>
          <View style={styles.label}>
            <AppText weight="medium" numberOfLines={2} style={styles.name}>
              {category.displayName}
            </AppText>
            {hasTotal && (
              <AppText variant="caption" color="textSecondary">
                {shareText}
              </AppText>
            )}
            {excludedCount > 0 && <IncompleteTag />}
          </View>
          <View style={styles.amount}>
            {hasTotal && <AmountText amountMinor={totalMinor} />}
          </View>
        </View>
        {hasTotal && (
          <View
            style={[
              styles.bar,
              { width: `${fraction * 100}%`, backgroundColor: fill },
            ]}
          />
        )}
      </View>
    </Touchable>
  );
}

const BAR_HEIGHT = 6;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: 7,
  },
  content: { flex: 1, gap: spacing.xxs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.xs,
  },
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  name: { flexShrink: 1 },
  amount: { maxWidth: '100%', marginLeft: 'auto' },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.round },
});
