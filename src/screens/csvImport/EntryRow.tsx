import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { CategoryBadge } from '../../components/CategoryBadge';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import type { ImportEntry } from '../../domain/csv/importEntries';
import { getNewCategoryAppearance } from '../../domain/csv/importPlan';
import { isDebitKind, RECORD_TYPE_BY_KIND } from '../../domain/csv/kinds';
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
  const description =
    RECORD_TYPE_BY_KIND[category.kind] === 'snapshots'
      ? entry.label
      : entry.note;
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
      subtitle={
        description ? category.name : t(`csvImport.kinds.${category.kind}`)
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
      trailing={
        <>
          <AmountText
            amountMinor={
              isDebitKind(category.kind) ? -amountMinor : amountMinor
            }
            currency={entry.currency}
            isAlwaysVisible
          />
          <AppText variant="caption" color="textSecondary" shrinkToFit>
            {formatDate(entry.date, 'medium')}
          </AppText>
        </>
      }
    />
  );
}
