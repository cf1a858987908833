import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRatePending } from '../domain/exchangeRate';
import { hasSeriesEnded } from '../domain/seriesEdit';
import type { Transaction } from '../domain/transaction';
import { useCategories } from '../hooks/useCategories';
import { useFormatter } from '../hooks/useFormatter';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/sessionSlice';
import { AmountText } from './AmountText';
import { AppText } from './AppText';
import { CategoryBadge } from './CategoryBadge';
import { ListRow, type ListRowProps } from './ListRow';
import { Tag } from './Tag';

/** A saved transaction, or an unsaved draft, which has no conversion. */
export type TransactionRowFields = Pick<
  Transaction,
  | 'type'
  | 'amountMinor'
  | 'currency'
  | 'categoryId'
  | 'note'
  | 'date'
  | 'recurrence'
> &
  Partial<
    Pick<
      Transaction,
      'recurrenceEnd' | 'convertedMinor' | 'displayCurrency' | 'rateStatus'
    >
  >;

export interface TransactionRowProps extends Pick<
  ListRowProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  transaction: TransactionRowFields;
  /** Shows the date under the amount, in place of the original amount of a converted one. */
  showsDate?: boolean;
}

export function TransactionRow({
  transaction,
  showsDate = false,
  ...rowProps
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const category = useCategories().getCategory(transaction.categoryId);
  const {
    type,
    amountMinor,
    currency,
    date,
    recurrence,
    recurrenceEnd = null,
    convertedMinor,
    displayCurrency,
    rateStatus = 'final',
  } = transaction;

  const title = transaction.note || category.displayName;
  const isConverted =
    typeof convertedMinor === 'number' && currency !== displayCurrency;
  const magnitudeMinor = isConverted ? convertedMinor : amountMinor;
  const isPending = isRatePending(rateStatus);

  return (
    <ListRow
      {...rowProps}
      leading={<CategoryBadge category={category} />}
      title={title}
      subtitle={
        title === category.displayName ? undefined : category.displayName
      }
      tags={
        <>
          {recurrence !== 'none' && (
            <Tag
              icon={Repeat}
              label={
                hasSeriesEnded({ date, recurrenceEnd }, today)
                  ? t('entry.series.ended')
                  : t(`entry.recurrences.${recurrence}`)
              }
            />
          )}
          {isPending && <Tag tone="warning" label={t('common.ratePending')} />}
          {!isPending && convertedMinor === null && (
            <Tag tone="warning" label={t('transactions.notInTotals')} />
          )}
        </>
      }
      trailing={
        <>
          <AmountText
            amountMinor={type === 'income' ? magnitudeMinor : -magnitudeMinor}
            currency={isConverted ? displayCurrency : currency}
            sign="always"
            color={type === 'income' ? 'positive' : 'textPrimary'}
          />
          {showsDate && (
            <AppText variant="caption" color="textSecondary" shrinkToFit>
              {formatRelativeDate(date)}
            </AppText>
          )}
          {!showsDate && isConverted && (
            <AmountText
              amountMinor={amountMinor}
              currency={currency}
              variant="caption"
              color="textSecondary"
            />
          )}
        </>
      }
    />
  );
}
