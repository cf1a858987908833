import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryBadge } from '../../components/CategoryBadge';
import { IncompleteTag } from '../../components/IncompleteTag';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { isBalanceKind, type CategoryWithUsage } from '../../domain/category';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';
import { useCategoryActions } from './useCategoryActions';
import { useCategoryEditor } from './useCategoryEditor';

export interface CategoryRowProps {
  category: CategoryWithUsage;
}

export function CategoryRow({ category }: CategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, getCategoryName } = useFormatter();
  const navigation = useNavigation();
  const editCategory = useCategoryEditor();
  const { restoreCategory } = useCategoryActions();
  const { id, kind, archived, usageCount, latestBalance } = category;
  const name = getCategoryName(category);

  function getUsageText(): string {
    if (usageCount === 0) {
      return t('categories.usage.none');
    }
    if (!isBalanceKind(kind)) {
      return t('categories.usage.transactions', { count: usageCount });
    }
    return latestBalance
      ? formatAmount(latestBalance.totalMinor)
      : t('categories.usage.earlierSnapshots');
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ListRow
          leading={<CategoryBadge category={category} />}
          title={name}
          subtitle={getUsageText()}
          tags={
            latestBalance &&
            latestBalance.excludedCount > 0 && <IncompleteTag />
          }
          hasChevron={!archived}
          onPress={() =>
            isBalanceKind(kind)
              ? navigation.navigate('CategoryDetail', { categoryId: id })
              : editCategory(category)
          }
        />
      </View>
      {archived && (
        <Pill
          label={t('categories.restore')}
          aria-label={t('categories.restoreNamed', { name })}
          onPress={() => restoreCategory(category)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  row: { flex: 1 },
});
