import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import {
  CategoryTile,
  CategoryTileGroup,
} from '../../components/categories/CategoryTile';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetBody } from '../../components/overlays/SheetBody';
import { Section } from '../../components/Section';
import {
  TRANSACTION_TYPES,
  type TransactionType,
} from '../../domain/transaction';
import { useCategories } from '../../hooks/useCategories';
import { spacing } from '../../styles/tokens';
import { TYPE_LABEL_KEYS } from './typeLabelKeys';

export interface CategoryFilterSheetProps {
  /** Limits the choice to the categories of one type. */
  type?: TransactionType;
  initialIds: string[];
  onApply(categoryIds: string[]): void;
}

/** Archived categories are offered too, since their transactions are still listed. */
export function CategoryFilterSheet({
  type,
  initialIds,
  onApply,
}: CategoryFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { categories } = useCategories();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const count = selectedIds.length;

  function toggleCategory(categoryId: string): void {
    setSelectedIds(current =>
      current.includes(categoryId)
        ? current.filter(id => id !== categoryId)
        : [...current, categoryId],
    );
  }

  return (
    <Sheet title={t('transactions.filters.categories')}>
      <SheetBody
        footer={
          <View style={styles.buttons}>
            {count > 0 && (
              <Button
                label={t('transactions.filters.deselect')}
                variant="secondary"
                onPress={() => setSelectedIds([])}
              />
            )}
            <Button
              label={
                count > 0
                  ? t('transactions.filters.showCategories', { count })
                  : t('transactions.filters.showAllCategories')
              }
              onPress={() => onApply(selectedIds)}
              style={styles.applyButton}
            />
          </View>
        }
      >
        {(type ? [type] : TRANSACTION_TYPES).map(kind => (
          <Section key={kind} variant="minor" title={t(TYPE_LABEL_KEYS[kind])}>
            <CategoryTileGroup
              role="group"
              aria-label={t(TYPE_LABEL_KEYS[kind])}
            >
              {categories
                .filter(category => category.kind === kind)
                .map(category => (
                  <CategoryTile
                    key={category.id}
                    role="checkbox"
                    category={category}
                    label={category.displayName}
                    isSelected={selectedIds.includes(category.id)}
                    onPress={() => toggleCategory(category.id)}
                  />
                ))}
            </CategoryTileGroup>
          </Section>
        ))}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.xs },
  applyButton: { flex: 1 },
});
