import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { CategoryBadge } from '../../components/CategoryBadge';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import {
  getEntryDescription,
  type ImportEntry,
} from '../../domain/csv/importEntries';
import { getNewCategoryAppearance } from '../../domain/csv/importPlan';
import { isDebitKind } from '../../domain/csv/kinds';
import { useCategories } from '../../hooks/useCategories';
import { useFormatter } from '../../hooks/useFormatter';

export interface EntryRowProps {
  entry: ImportEntry;
}

/** The amount carries the sign of its effect on net worth. */
export function EntryRow({ entry }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { getCategory } = useCategories();
  const { category, amountMinor, lineNumber, reversedAmountText } = entry;
  const isIncome = category.kind === 'income';
  const description = getEntryDescription(entry);
  const classification = description
    ? category.name
    : t(`csvImport.kinds.${category.kind}`);
  return (
    <ListRow
      leading={
        <CategoryBadge
          category={
            category.id
              ? getCategory(category.id)
              : getNewCategoryAppearance(category)
          }
        />
      }
      title={description || category.name}
      subtitle={classification}
      trailing={
        <>
          <AmountText
            amountMinor={
              isDebitKind(category.kind) ? -amountMinor : amountMinor
            }
            currency={entry.currency}
            sign={isIncome ? 'always' : undefined}
            color={isIncome ? 'positive' : 'textPrimary'}
            isAlwaysVisible
          />
          <AppText variant="caption" color="textSecondary" shrinkToFit>
            {formatDate(entry.date, 'medium')}
          </AppText>
        </>
      }
      tags={
        reversedAmountText !== null && (
          <Tag
            tone="warning"
            label={t('csvImport.preview.writtenAs', {
              lineNumber,
              value: reversedAmountText,
            })}
          />
        )
      }
    />
  );
}
