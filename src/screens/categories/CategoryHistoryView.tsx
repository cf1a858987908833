import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BalanceRow } from '../../components/balances/BalanceRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CATEGORY_ICON_COMPONENTS } from '../../components/categoryIcons';
import {
  TrajectoryChart,
  type TrajectoryChartProps,
} from '../../components/charts/TrajectoryChart';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { ExclusionBanner } from '../../components/rates/ExclusionBanner';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { CategoryHistory } from '../../domain/allocation';
import type { Category } from '../../domain/category';

export interface CategoryHistoryViewProps extends Pick<
  TrajectoryChartProps,
  'points' | 'range' | 'onChangeRange'
> {
  category: Category;
  history: CategoryHistory;
}

export function CategoryHistoryView({
  category,
  history,
  ...chartProps
}: CategoryHistoryViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const incompleteDates = useMemo(
    () =>
      history.points
        .filter(point => point.excludedCount > 0)
        .map(point => point.date),
    [history],
  );
  const latestBalance = history.points.at(-1);

  if (!latestBalance) {
    return (
      <Card>
        <EmptyState
          icon={CATEGORY_ICON_COMPONENTS[category.icon]}
          title={t('categories.detail.emptyTitle')}
          message={t('categories.detail.emptyMessage')}
        >
          {!category.archived && (
            <Button
              label={t('categories.detail.addSnapshot')}
              onPress={() => navigation.navigate('SnapshotEditor')}
            />
          )}
        </EmptyState>
      </Card>
    );
  }
  const { snapshotId, date } = latestBalance;
  const isLatestToday = chartProps.points.at(-1)?.date === date;
  return (
    <>
      <TrajectoryChart
        title={t('categories.detail.history')}
        pointTypeLabels={{
          snapshot: t('dashboard.chart.snapshot'),
          estimate: t('categories.detail.lastKnown'),
        }}
        incompleteDates={incompleteDates}
        {...chartProps}
      />
      {incompleteDates.length > 0 && (
        <ExclusionBanner
          scope={{ snapshots: { startDate: incompleteDates[0] } }}
        />
      )}
      <Section
        title={t('categories.detail.holdings')}
        accessory={
          <Pill
            label={t('categories.detail.update')}
            onPress={() =>
              navigation.navigate(
                'SnapshotEditor',
                isLatestToday ? { snapshotId } : undefined,
              )
            }
          />
        }
      >
        {history.holdings.length === 0 ? (
          <Card>
            <AppText color="textSecondary">
              {t('categories.detail.noHoldings')}
            </AppText>
          </Card>
        ) : (
          <RowGroup>
            {history.holdings.map(line => (
              <BalanceRow
                key={line.id}
                line={line}
                date={date}
                onPress={() =>
                  navigation.navigate('SnapshotDetail', { snapshotId })
                }
              />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
}
