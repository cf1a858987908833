import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BalanceRow } from '../../components/balances/BalanceRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CATEGORY_ICON_COMPONENTS } from '../../components/categoryIcons';
import {
  BalanceChart,
  type BalanceChartProps,
} from '../../components/charts/BalanceChart';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { ExclusionBanner } from '../../components/rates/ExclusionBanner';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { CategoryHistory } from '../../domain/allocation';
import type { Category } from '../../domain/category';
import { useUpdateBalances } from '../../hooks/useUpdateBalances';

export interface CategoryHistoryViewProps extends Omit<
  BalanceChartProps,
  'title'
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
  const updateBalances = useUpdateBalances();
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
  return (
    <>
      <BalanceChart title={t('categories.detail.history')} {...chartProps} />
      <ExclusionBanner scope={{ snapshots: { categoryId: category.id } }} />
      <Section
        title={t('categories.detail.holdings')}
        accessory={
          <Pill
            label={t('common.update')}
            onPress={() => updateBalances({ id: snapshotId, date })}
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
                hidesCategory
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
