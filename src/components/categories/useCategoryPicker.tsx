import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category, CategoryKind } from '../../domain/category';
import { useCategories } from '../../hooks/useCategories';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CategoryBadge } from '../CategoryBadge';
import { useShowOverlay } from '../overlays/OverlayHost';
import { Sheet } from '../overlays/Sheet';
import { SheetBody } from '../overlays/SheetBody';
import { OptionRow } from '../pickers/OptionRow';
import { RowGroup } from '../RowGroup';
import { CategoryFormSheet } from './CategoryFormSheet';

interface CategoryPickerOptions {
  kind: CategoryKind;
  selectedCategoryId?: string | null;
}

interface CategorySheetProps extends CategoryPickerOptions {
  onSelect(categoryId: string): void;
}

function CategorySheet({
  kind,
  selectedCategoryId,
  onSelect,
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const categories = useCategories().categories.filter(
    category => category.kind === kind && !category.archived,
  );

  async function addCategory(): Promise<void> {
    const category = await showOverlay<Category>(close => (
      <CategoryFormSheet kind={kind} onSaved={close} />
    ));
    if (category) {
      onSelect(category.id);
    }
  }

  return (
    <Sheet title={t('common.category')}>
      <SheetBody
        footer={
          <>
            <Button
              label={t('categories.newCategory')}
              icon={Plus}
              variant="secondary"
              onPress={addCategory}
            />
            <Button
              label={t('categories.manage')}
              variant="text"
              onPress={() => navigation.navigate('Categories', { kind })}
            />
          </>
        }
      >
        {categories.length === 0 ? (
          <AppText color="textSecondary">
            {t('categories.empty.message')}
          </AppText>
        ) : (
          <RowGroup
            variant="inset"
            role="radiogroup"
            aria-label={t('common.category')}
          >
            {categories.map(category => (
              <OptionRow
                key={category.id}
                leading={<CategoryBadge category={category} />}
                title={category.displayName}
                isSelected={category.id === selectedCategoryId}
                onPress={() => onSelect(category.id)}
              />
            ))}
          </RowGroup>
        )}
      </SheetBody>
    </Sheet>
  );
}

/** Returns a function that resolves with the id of the category that the user picks or creates. */
export function useCategoryPicker(): (
  options: CategoryPickerOptions,
) => Promise<string | undefined> {
  const showOverlay = useShowOverlay();
  return useCallback(
    options =>
      showOverlay<string>(close => (
        <CategorySheet {...options} onSelect={close} />
      )),
    [showOverlay],
  );
}
