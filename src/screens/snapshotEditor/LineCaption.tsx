import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChangeText } from '../../components/ChangeText';
import { Skeleton } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { isRatePending, type AppliedRate } from '../../domain/exchangeRate';
import { findMatchingLine } from '../../domain/snapshotChange';
import {
  convertLineAmount,
  parseLineAmount,
  type DraftLine,
} from '../../domain/snapshotDraftLine';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { spacing } from '../../styles/tokens';
import { useDraftSelector } from './draftStore';

export interface LineCaptionProps {
  line: DraftLine;
  rate: AppliedRate | undefined;
  isRefreshing: boolean;
}

function Caption({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" shrinkToFit>
      {children}
    </AppText>
  );
}

function Conversion({ line, rate, isRefreshing }: LineCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { displayCurrency, numberFormat } = useAppSelector(selectSettings);
  if (line.currency === displayCurrency) {
    return null;
  }
  if (isRefreshing && !rate?.rateUsed) {
    return <Skeleton width={64} height={12} />;
  }
  const convertedMinor = convertLineAmount(
    line,
    numberFormat,
    displayCurrency,
    rate?.rateUsed,
  );
  return (
    <>
      {convertedMinor !== null && (
        <AppText
          variant="caption"
          weight="medium"
          shrinkToFit
        >{`≈ ${formatAmount(convertedMinor)}`}</AppText>
      )}
      {!isRefreshing && isRatePending(rate?.rateStatus ?? 'missing') && (
        <Tag label={t('common.ratePending')} tone="warning" />
      )}
    </>
  );
}

function Comparison({ line }: Pick<LineCaptionProps, 'line'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const { numberFormat } = useAppSelector(selectSettings);
  const draftDate = useDraftSelector(draft => draft.date);
  const reference = useDraftSelector(draft => draft.referenceSnapshot);
  if (!reference) {
    return null;
  }
  const referenceLine = findMatchingLine(reference.lines, line);
  if (!referenceLine) {
    return <Caption>{t('snapshots.line.new')}</Caption>;
  }

  const { currency, amountMinor: referenceMinor } = referenceLine;
  const text = {
    date: formatDate(reference.date),
    amount: formatAmount(referenceMinor, { currency }),
  };
  const amount = parseLineAmount(line, numberFormat);
  const changeMinor =
    'amountMinor' in amount && line.currency === currency
      ? amount.amountMinor - referenceMinor
      : null;
  if (changeMinor === 0) {
    return <Caption>{t('snapshots.line.unchanged', text)}</Caption>;
  }
  // A snapshot dated before all the others is copied from a later one, so there is no change to show.
  if (reference.date >= draftDate) {
    return <Caption>{t('snapshots.line.laterAmount', text)}</Caption>;
  }
  return (
    <>
      <Caption>{t('snapshots.line.previousAmount', text)}</Caption>
      {changeMinor !== null && (
        <ChangeText
          amountMinor={changeMinor}
          currency={currency}
          precision="exact"
          weight="medium"
          isLiability={line.kind === 'liability'}
        />
      )}
    </>
  );
}

/** A line's value in the display currency, and its difference from the previous snapshot. */
export function LineCaption(props: LineCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <Conversion {...props} />
      <View style={styles.row}>
        <Comparison line={props.line} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
});
