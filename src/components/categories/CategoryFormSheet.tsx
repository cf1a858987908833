import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  suggestAppearance,
  validateCategoryName,
  MAX_CATEGORY_NAME_LENGTH,
  type Category,
  type CategoryKind,
} from '../../domain/category';
import { useCategories } from '../../hooks/useCategories';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useSaveCategoryMutation } from '../../store/categoriesApi';
import { sizes, spacing } from '../../styles/tokens';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { CategoryBadge } from '../CategoryBadge';
import { Sheet } from '../overlays/Sheet';
import { SheetBody } from '../overlays/SheetBody';
import { TextField } from '../TextField';
import { ColorChoices } from './ColorChoices';
import { IconChoices } from './IconChoices';

export interface CategoryFormSheetProps {
  kind: CategoryKind;
  /** Absent for a new category. */
  category?: Category;
  /** A button below Save. */
  secondaryAction?: ReactNode;
  onSaved(category: Category): void;
}

export function CategoryFormSheet({
  kind,
  category,
  secondaryAction,
  onSaved,
}: CategoryFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { getCategoryName } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const [saveCategory, { error: failure }] = useSaveCategoryMutation();
  const otherCategories = useCategories().categories.filter(
    other => other.kind === kind && other.id !== category?.id,
  );

  const initialValues = category
    ? {
        name: getCategoryName(category),
        icon: category.icon,
        color: category.color,
      }
    : { name: '', ...suggestAppearance(kind, otherCategories) };
  const [changes, setChanges] = useState<Partial<typeof initialValues>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { name, icon, color } = { ...initialValues, ...changes };
  const nameError = validateCategoryName(
    name,
    otherCategories.map(other => other.displayName),
  );

  async function submitForm(): Promise<void> {
    setWasSubmitted(true);
    if (nameError) {
      return;
    }
    const hasPresetName =
      category?.isPreset &&
      name.trim() === getCategoryName({ id: category.id, name: null });
    const { data: savedCategory } = await saveCategory({
      id: category?.id,
      kind,
      name: hasPresetName ? null : name,
      icon,
      color,
    });
    if (savedCategory) {
      haptics.trigger('success');
      onSaved(savedCategory);
    }
  }

  return (
    <Sheet
      title={category ? t('categories.edit') : t(`categories.new.${kind}`)}
      isDirty={Object.keys(changes).length > 0}
    >
      <SheetBody
        header={
          <View style={styles.nameRow}>
            <CategoryBadge category={{ icon, color }} size={sizes.button} />
            <View style={styles.nameField}>
              <TextField
                aria-label={t('categories.form.name')}
                placeholder={t('categories.form.name')}
                value={name}
                onChangeText={text => setChanges({ ...changes, name: text })}
                autoFocus={!category}
                returnKeyType="done"
                frameStyle={styles.nameFrame}
                error={
                  wasSubmitted && nameError
                    ? t(`categories.nameErrors.${nameError}`, {
                        maxLength: MAX_CATEGORY_NAME_LENGTH,
                      })
                    : undefined
                }
              />
            </View>
          </View>
        }
        footer={
          <>
            {failure && (
              <Banner tone="error" message={getErrorMessage(failure)} />
            )}
            <Button
              label={category ? t('common.save') : t('categories.form.add')}
              onPress={submitForm}
            />
            {secondaryAction}
          </>
        }
      >
        <ColorChoices
          selectedColor={color}
          onSelect={value => setChanges({ ...changes, color: value })}
        />
        <IconChoices
          kind={kind}
          selectedIcon={icon}
          onSelect={value => setChanges({ ...changes, icon: value })}
        />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: spacing.sm },
  nameField: { flex: 1 },
  nameFrame: { minHeight: sizes.button },
});
