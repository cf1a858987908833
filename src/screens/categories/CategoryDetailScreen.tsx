import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { LineChartSkeleton } from '../../components/charts/LineChartCard';
import { GradientHeader } from '../../components/GradientHeader';
import { HeadlineSkeleton } from '../../components/HeadlineSkeleton';
import { IconButton } from '../../components/IconButton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { NavigationBar } from '../../components/NavigationBar';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { selectBalancePoints } from '../../domain/allocation';
import type { ChartRange } from '../../domain/chartRange';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootStackParamList } from '../../navigation/routes';
import {
  useGetCategoryHistoryQuery,
  useListCategoriesWithUsageQuery,
} from '../../store/categoriesApi';
import { CategoryHeadline } from './CategoryHeadline';
import { CategoryHistoryView } from './CategoryHistoryView';
import { useCategoryActions } from './useCategoryActions';
import { useCategoryEditor } from './useCategoryEditor';

export type CategoryDetailScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'CategoryDetail'
>;

export function CategoryDetailScreen({
  route,
  navigation,
}: CategoryDetailScreenProps): ReactElement {
  const { categoryId } = route.params;
  const { t } = useTranslation();
  const { getCategoryName } = useFormatter();
  const editCategory = useCategoryEditor();
  const { restoreCategory } = useCategoryActions();
  const categoriesQuery = useListCategoriesWithUsageQuery();
  const historyQuery = useGetCategoryHistoryQuery(categoryId);
  const category = categoriesQuery.data?.find(({ id }) => id === categoryId);
  const query = {
    data: category && historyQuery.data,
    isError: categoriesQuery.isError || historyQuery.isError,
    refetch: () =>
      Promise.all([categoriesQuery.refetch(), historyQuery.refetch()]),
  };
  const [range, setRange] = useState<ChartRange>('year');
  const points = useMemo(
    () => selectBalancePoints(query.data?.points ?? [], range),
    [query.data, range],
  );

  async function openEditor(): Promise<void> {
    if (category && (await editCategory(category)) === 'delete') {
      navigation.goBack();
    }
  }

  const header = (
    <GradientHeader overlap={46}>
      <NavigationBar
        variant="header"
        title={category ? getCategoryName(category) : t('common.category')}
        action={
          category && (
            <IconButton
              icon={Pencil}
              label={t('categories.edit')}
              variant="header"
              onPress={openEditor}
            />
          )
        }
      />
      {!query.data && !query.isError && <HeadlineSkeleton />}
      {category && points.length > 0 && (
        <CategoryHeadline category={category} points={points} />
      )}
    </GradientHeader>
  );
  return (
    <Screen>
      <ScreenScrollView header={header}>
        {category?.archived && (
          <Banner
            tone="neutral"
            icon={Archive}
            message={t('categories.detail.archived')}
            action={{
              label: t('categories.restore'),
              onPress: () => restoreCategory(category),
            }}
          />
        )}
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <LineChartSkeleton />
              <ListSkeleton rowCount={2} />
            </>
          }
        >
          {history =>
            category && (
              <CategoryHistoryView
                category={category}
                history={history}
                points={points}
                range={range}
                onChangeRange={setRange}
              />
            )
          }
        </QueryBoundary>
      </ScreenScrollView>
    </Screen>
  );
}
