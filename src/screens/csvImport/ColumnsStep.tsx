import Minus from 'lucide-react-native/icons/minus';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CategoryBadge } from '../../components/CategoryBadge';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { RowGroup } from '../../components/RowGroup';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { groupBy } from '../../domain/collections';
import { isAmountText } from '../../domain/csv/amountText';
import type { ColumnMapping } from '../../domain/csv/columnMapping';
import { useCategories } from '../../hooks/useCategories';
import { ColumnSheet } from './ColumnSheet';
import { TaskFooter } from './TaskFooter';
import { COLUMN_ROLES, useColumnRole } from './useColumnRole';
import type { StepProps } from './useImportFlow';

const SECTION_TITLES = {
  asset: 'common.assets',
  liability: 'common.liabilities',
  skip: 'csvImport.columns.skipped',
} as const;

export function ColumnsStep({
  flow,
  draft,
}: StepProps<'columns'>): ReactElement {
  const { t } = useTranslation();
  const showOverlay = useShowOverlay();
  const { getCategory } = useCategories();
  const mappingsByRole = groupBy(draft.mappings, useColumnRole());
  const areAllSkipped = draft.mappings.every(mapping => mapping.isSkipped);

  function getTitle({ label, columnIndex }: ColumnMapping): string {
    return label || t('csvImport.columns.unnamed', { number: columnIndex + 1 });
  }

  function editMapping(mapping: ColumnMapping): void {
    showOverlay(close => (
      <ColumnSheet
        title={getTitle(mapping)}
        initialMapping={mapping}
        onChange={changedMapping => flow.updateMapping(draft, changedMapping)}
        onDone={close}
      />
    ));
  }

  function renderRow(mapping: ColumnMapping): ReactElement {
    const {
      columnIndex,
      categoryId,
      currency,
      isSkipped,
      isTotal,
      sampleText,
    } = mapping;
    const category = getCategory(categoryId);
    const skipReason = isTotal ? t('csvImport.columns.calculated') : undefined;
    return (
      <ListRow
        key={columnIndex}
        leading={
          isSkipped ? (
            <IconBadge icon={isTotal ? Sigma : Minus} color="gray" />
          ) : (
            <CategoryBadge category={category} />
          )
        }
        title={getTitle(mapping)}
        subtitle={
          isSkipped ? skipReason : `${category.displayName} · ${currency}`
        }
        trailing={
          <AppText
            color="textSecondary"
            shrinkToFit={isAmountText(sampleText)}
            numberOfLines={1}
          >
            {sampleText}
          </AppText>
        }
        hasChevron
        disabled={flow.isBusy}
        aria-busy={flow.isBusy}
        onPress={() => editMapping(mapping)}
      />
    );
  }

  return (
    <>
      <ScreenScrollView>
        <AppText color="textSecondary">
          {t(
            areAllSkipped
              ? 'csvImport.columns.allSkipped'
              : 'csvImport.columns.message',
          )}
        </AppText>
        {COLUMN_ROLES.filter(role => mappingsByRole.has(role)).map(role => (
          <Section key={role} title={t(SECTION_TITLES[role])} variant="minor">
            <RowGroup>{mappingsByRole.get(role)?.map(renderRow)}</RowGroup>
          </Section>
        ))}
      </ScreenScrollView>
      <TaskFooter
        label={t('common.continue')}
        isDisabled={areAllSkipped}
        progressLabel={t('csvImport.progress.reading')}
        runTask={onProgress => flow.previewDraft(draft, onProgress)}
      />
    </>
  );
}
