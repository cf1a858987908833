import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import { useDialogs } from '../../components/overlays/useDialogs';
import { useFailureSnackbar } from '../../components/overlays/useFailureSnackbar';
import type { Category, CategoryWithUsage } from '../../domain/category';
import { useFormatter } from '../../hooks/useFormatter';
import {
  useDeleteCategoryMutation,
  useSetCategoryArchivedMutation,
} from '../../store/categoriesApi';

export type Removal = 'archive' | 'delete';

interface CategoryActions {
  /** Offers archiving, and deletion where it is allowed. Resolves with what was done. */
  removeCategory(category: CategoryWithUsage): Promise<Removal | undefined>;
  restoreCategory(category: Category): Promise<void>;
}

function getRemovalRule({
  canDelete,
  isPreset,
}: CategoryWithUsage): 'unused' | 'preset' | 'inUse' {
  if (canDelete) {
    return 'unused';
  }
  return isPreset ? 'preset' : 'inUse';
}

export function useCategoryActions(): CategoryActions {
  const { t } = useTranslation();
  const { getCategoryName } = useFormatter();
  const { askChoice } = useDialogs();
  const showSnackbar = useSnackbar();
  const reportFailure = useFailureSnackbar();
  const [setArchived] = useSetCategoryArchivedMutation();
  const [deleteCategory] = useDeleteCategoryMutation();

  async function restoreCategory(category: Category): Promise<void> {
    if (
      await reportFailure(setArchived({ id: category.id, archived: false }))
    ) {
      showSnackbar({
        message: t('categories.restored', { name: getCategoryName(category) }),
      });
    }
  }

  async function removeCategory(
    category: CategoryWithUsage,
  ): Promise<Removal | undefined> {
    const name = getCategoryName(category);
    const choices = [
      {
        value: 'archive',
        label: t('categories.removal.archive'),
        isAllowed: !category.archived,
      },
      {
        value: 'delete',
        label: t('common.delete'),
        variant: 'destructive',
        isAllowed: category.canDelete,
      },
    ] as const;
    const removal = await askChoice({
      title: t('categories.removal.title', { name }),
      message: t(`categories.removal.rules.${getRemovalRule(category)}`),
      choices: choices.filter(choice => choice.isAllowed),
    });
    if (!removal) {
      return undefined;
    }
    const request =
      removal === 'archive'
        ? setArchived({ id: category.id, archived: true })
        : deleteCategory(category.id);
    if (!(await reportFailure(request))) {
      return undefined;
    }
    showSnackbar({
      message: t(`categories.removal.done.${removal}`, { name }),
      action:
        removal === 'archive'
          ? {
              label: t('common.undo'),
              onPress: () => restoreCategory(category),
            }
          : undefined,
    });
    return removal;
  }

  return { removeCategory, restoreCategory };
}
