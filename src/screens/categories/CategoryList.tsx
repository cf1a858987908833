import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SettingsRow } from '../../components/SettingsRow';
import type { CategoryWithUsage } from '../../domain/category';
import { CategoryRow } from './CategoryRow';

export interface CategoryListProps {
  /** The categories of one kind. */
  categories: CategoryWithUsage[];
  onAdd(): void;
}

function renderGroup(
  title: string,
  categories: CategoryWithUsage[],
): ReactNode {
  return (
    categories.length > 0 && (
      <Section title={title} variant="minor">
        <RowGroup>
          {categories.map(category => (
            <CategoryRow key={category.id} category={category} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}

export function CategoryList({
  categories,
  onAdd,
}: CategoryListProps): ReactElement {
  const { t } = useTranslation();
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const presets = categories.filter(
    category => !category.archived && category.isPreset,
  );
  const custom = categories.filter(
    category => !category.archived && !category.isPreset,
  );
  const archived = categories.filter(category => category.archived);
  const isEmpty = archived.length === categories.length;

  return (
    <>
      {isEmpty && (
        <Card>
          <EmptyState
            icon={Tags}
            title={t('categories.empty.title')}
            message={t('categories.empty.message')}
          >
            <Button label={t('categories.addOwn')} onPress={onAdd} />
          </EmptyState>
        </Card>
      )}
      {renderGroup(t('categories.groups.preset'), presets)}
      {renderGroup(t('categories.groups.custom'), custom)}
      {!isEmpty && custom.length === 0 && (
        <RowGroup>
          <SettingsRow
            icon={Plus}
            label={t('categories.addOwn')}
            onPress={onAdd}
          />
        </RowGroup>
      )}
      {isArchiveShown && renderGroup(t('categories.groups.archived'), archived)}
      {!isArchiveShown && archived.length > 0 && (
        <RowGroup>
          <SettingsRow
            icon={Archive}
            label={t('categories.groups.archived')}
            value={String(archived.length)}
            onPress={() => setIsArchiveShown(true)}
          />
        </RowGroup>
      )}
    </>
  );
}
