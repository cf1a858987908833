import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CategoryFormSheet } from '../../components/categories/CategoryFormSheet';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import type { CategoryWithUsage } from '../../domain/category';
import { useCategoryActions, type Removal } from './useCategoryActions';

interface CategoryEditorProps {
  category: CategoryWithUsage;
  onClose(removal?: Removal): void;
}

function CategoryEditor({
  category,
  onClose,
}: CategoryEditorProps): ReactElement {
  const { t } = useTranslation();
  const { removeCategory } = useCategoryActions();

  async function removeAndClose(): Promise<void> {
    const removal = await removeCategory(category);
    if (removal) {
      onClose(removal);
    }
  }

  return (
    <CategoryFormSheet
      kind={category.kind}
      category={category}
      onSaved={() => onClose()}
      secondaryAction={
        (!category.archived || category.canDelete) && (
          <Button
            label={
              category.archived
                ? t('common.delete')
                : t('categories.removal.open')
            }
            variant="destructiveText"
            onPress={removeAndClose}
          />
        )
      }
    />
  );
}

/** Returns a function that opens a category's form, and resolves with how the category was removed, if it was. */
export function useCategoryEditor(): (
  category: CategoryWithUsage,
) => Promise<Removal | undefined> {
  const showOverlay = useShowOverlay();
  return category =>
    showOverlay<Removal>(close => (
      <CategoryEditor category={category} onClose={close} />
    ));
}
