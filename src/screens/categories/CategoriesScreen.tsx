import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryFormSheet } from '../../components/categories/CategoryFormSheet';
import { KIND_TITLE_KEYS } from '../../components/categories/kindTitles';
import { IconButton } from '../../components/IconButton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { NavigationBar } from '../../components/NavigationBar';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CATEGORY_KINDS, type Category } from '../../domain/category';
import type { RootStackParamList } from '../../navigation/routes';
import { useListCategoriesWithUsageQuery } from '../../store/categoriesApi';
import { spacing } from '../../styles/tokens';
import { CategoryList } from './CategoryList';

export type CategoriesScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'Categories'
>;

export function CategoriesScreen({
  route,
}: CategoriesScreenProps): ReactElement {
  const { t } = useTranslation();
  const showOverlay = useShowOverlay();
  const query = useListCategoriesWithUsageQuery();
  const [kind, setKind] = useState(route.params?.kind ?? 'asset');

  function addCategory(): void {
    showOverlay<Category>(close => (
      <CategoryFormSheet kind={kind} onSaved={close} />
    ));
  }

  return (
    <Screen>
      <NavigationBar
        title={t('categories.title')}
        action={
          <IconButton
            icon={Plus}
            label={t('categories.newCategory')}
            variant="primary"
            onPress={addCategory}
          />
        }
      />
      <View style={styles.kinds}>
        <SegmentedControl
          label={t('categories.kind')}
          segments={CATEGORY_KINDS.map(value => ({
            value,
            label: t(KIND_TITLE_KEYS[value]),
          }))}
          isProportional
          value={kind}
          onChange={setKind}
        />
      </View>
      <ScreenScrollView key={kind}>
        <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={5} />}>
          {categories => (
            <CategoryList
              categories={categories.filter(category => category.kind === kind)}
              onAdd={addCategory}
            />
          )}
        </QueryBoundary>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
