import type { TFunction } from 'i18next';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../domain/calendarDate';
import { isRatePending } from '../domain/exchangeRate';
import { hasSeriesEnded } from '../domain/seriesEdit';
import type { Transaction } from '../domain/transaction';
import { useCategories } from '../hooks/useCategories';
import { useCompactDisplay } from '../hooks/useCompactDisplay';
import { useFormatter } from '../hooks/useFormatter';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/sessionSlice';
import { spacing } from '../styles/tokens';
import { AmountText } from './AmountText';
import { AppText } from './AppText';
import { CategoryBadge } from './CategoryBadge';
import { ListRow, type ListRowProps } from './ListRow';
import { Tag, type TagProps } from './Tag';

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

const BADGE_SIZE = 40;

function listTags(
  {
    date,
    recurrence,
    recurrenceEnd = null,
    convertedMinor,
    rateStatus = 'final',
  }: TransactionRowFields,
  today: CalendarDate,
  t: TFunction,
): TagProps[] {
  const tags: TagProps[] = [];
  if (recurrence !== 'none') {
    const label = hasSeriesEnded({ date, recurrenceEnd }, today)
      ? t('entry.series.ended')
      : t(`entry.recurrences.${recurrence}`);
    tags.push({ icon: Repeat, label });
  }
  if (isRatePending(rateStatus)) {
    tags.push({ tone: 'warning', label: t('common.ratePending') });
  } else if (convertedMinor === null) {
    tags.push({ tone: 'warning', label: t('transactions.notInTotals') });
  }
  return tags;
}

export function TransactionRow({
  transaction,
  showsDate = false,
  ...rowProps
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { isNarrow } = useCompactDisplay();
  const today = useAppSelector(selectToday);
  const category = useCategories().getCategory(transaction.categoryId);
  const { type, amountMinor, currency, date, convertedMinor, displayCurrency } =
    transaction;

  const title = transaction.note || category.displayName;
  const subtitle =
    title === category.displayName ? undefined : category.displayName;
  const isConverted =
    typeof convertedMinor === 'number' && currency !== displayCurrency;
  const magnitudeMinor = isConverted ? convertedMinor : amountMinor;
  const tags = listTags(transaction, today, t).map(tag => (
    <Tag key={tag.label} {...tag} />
  ));
  // Beside the amount, a narrow phone has room for either the subtitle or one tag.
  const hasTagLine = isNarrow && tags.length > (subtitle ? 0 : 1);

  return (
    <ListRow
      {...rowProps}
      leading={<CategoryBadge category={category} size={BADGE_SIZE} />}
      title={title}
      subtitle={subtitle}
      tags={!hasTagLine && tags}
      footer={hasTagLine && <View style={styles.tagLine}>{tags}</View>}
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

const styles = StyleSheet.create({
  tagLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xxs,
    marginLeft: BADGE_SIZE + spacing.sm,
  },
});
