import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import type { DayTotal } from '../../domain/transaction';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';
import { COLLAPSED_UPCOMING_COUNT } from './listItems';

export interface DayHeaderProps {
  total: DayTotal;
}

export interface UpcomingHeaderProps {
  entryCount: number;
  isExpanded: boolean;
  onToggle(): void;
}

export interface DaySkeletonProps {
  rowCount: number;
}

const CAPTION_PROPS = {
  variant: 'caption',
  weight: 'medium',
  color: 'textSecondary',
  shrinkToFit: true,
} as const;

export function DayHeader({
  total: { date, netMinor, excludedCount },
}: DayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  return (
    <View style={styles.header}>
      <Section
        variant="minor"
        title={formatRelativeDate(date, 'weekday')}
        accessory={
          <View style={styles.total}>
            {excludedCount > 0 && (
              <AppText {...CAPTION_PROPS} color="warning">
                {t('common.incomplete')}
              </AppText>
            )}
            {netMinor === null ? (
              <AppText {...CAPTION_PROPS}>
                {t('transactions.totalTooLarge')}
              </AppText>
            ) : (
              <AmountText
                {...CAPTION_PROPS}
                amountMinor={netMinor}
                sign="always"
              />
            )}
          </View>
        }
      />
    </View>
  );
}

export function UpcomingHeader({
  entryCount,
  isExpanded,
  onToggle,
}: UpcomingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const toggleLabel = isExpanded
    ? t('transactions.upcoming.showFewer')
    : t('transactions.upcoming.showAll', { entryCount });
  return (
    <View style={styles.header}>
      <Section
        variant="minor"
        title={t('transactions.upcoming.title')}
        accessory={
          entryCount > COLLAPSED_UPCOMING_COUNT ? (
            <Pill label={toggleLabel} onPress={onToggle} />
          ) : (
            <AppText {...CAPTION_PROPS}>
              {t('transactions.upcoming.caption')}
            </AppText>
          )
        }
      />
    </View>
  );
}

export function DaySkeleton({ rowCount }: DaySkeletonProps): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton width={84} height={14} />
      <ListSkeleton rowCount={rowCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  skeleton: { gap: spacing.sm, paddingTop: 2 },
});
