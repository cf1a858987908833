import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../domain/calendarDate';
import { isRatePending } from '../../domain/exchangeRate';
import type { SnapshotLine } from '../../domain/snapshot';
import type { ComparedLine } from '../../domain/snapshotChange';
import { useCategories } from '../../hooks/useCategories';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';
import { AmountText } from '../AmountText';
import { AppText } from '../AppText';
import { CategoryBadge } from '../CategoryBadge';
import { ChangeText } from '../ChangeText';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { useRateSheet } from '../rates/useRateSheet';
import { useRateText } from '../rates/useRateText';
import { Tag } from '../Tag';
import { getLineName } from './lineName';

export interface LineProps {
  line: SnapshotLine;
  /** For a list in which every line has the same category. */
  hidesCategory?: boolean;
  onPress(): void;
}

interface HoldingRowProps extends LineProps {
  /** Shown after the category. */
  details?: ReactNode;
  children: ReactNode;
}

function HoldingRow({
  line,
  hidesCategory,
  onPress,
  details,
  children,
}: HoldingRowProps): ReactElement {
  const { isNarrow } = useCompactDisplay();
  const { categoryId, label } = line;
  const category = useCategories().getCategory(categoryId);
  return (
    <ListRow
      leading={!isNarrow && <CategoryBadge category={category} />}
      title={getLineName(line, category)}
      subtitle={label && !hidesCategory ? category.displayName : undefined}
      tags={details}
      trailing={children}
      onPress={onPress}
    />
  );
}

export interface BalanceRowProps extends LineProps {
  line: ComparedLine;
  date: CalendarDate;
  isNew?: boolean;
}

export function BalanceRow({
  line,
  date,
  isNew,
  ...rowProps
}: BalanceRowProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useCompactDisplay();
  const getRateText = useRateText();
  const showRate = useRateSheet();
  const { amountMinor, currency, convertedMinor, changeMinor } = line;
  const isForeign = currency !== line.displayCurrency;
  return (
    <>
      <HoldingRow
        {...rowProps}
        line={line}
        details={
          isForeign &&
          convertedMinor !== null && (
            <AmountText
              amountMinor={amountMinor}
              currency={currency}
              variant="caption"
              weight="medium"
            />
          )
        }
      >
        {convertedMinor === null ? (
          <>
            <AmountText amountMinor={amountMinor} currency={currency} />
            <AppText variant="caption" color="warning" shrinkToFit>
              {t('snapshots.detail.excluded')}
            </AppText>
          </>
        ) : (
          <AmountText amountMinor={convertedMinor} />
        )}
        {changeMinor !== null && (
          <ChangeText
            amountMinor={changeMinor}
            isLiability={line.kind === 'liability'}
          />
        )}
        {isNew && <Tag label={t('snapshots.line.new')} tone="accent" />}
      </HoldingRow>
      {isForeign && (
        <View style={[styles.rate, !isNarrow && styles.indentedRate]}>
          <Pill
            icon={ArrowLeftRight}
            label={
              line.rateUsed === null
                ? t('snapshots.enterRate')
                : getRateText({ ...line, date })
            }
            onPress={() => showRate({ currency, date })}
          />
          {isRatePending(line.rateStatus) && (
            <Tag label={t('common.ratePending')} tone="warning" />
          )}
        </View>
      )}
    </>
  );
}

export function RemovedBalanceRow({ line, onPress }: LineProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { amountMinor, currency } = line;
  return (
    <HoldingRow line={line} onPress={onPress}>
      <Tag label={t('snapshots.detail.removed')} />
      <AppText variant="caption" color="textSecondary" shrinkToFit>
        {t('snapshots.line.previousAmount', {
          amount: formatAmount(amountMinor, { currency }),
        })}
      </AppText>
    </HoldingRow>
  );
}

const BADGE_COLUMN_WIDTH = 52;

const styles = StyleSheet.create({
  rate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  indentedRate: { paddingLeft: BADGE_COLUMN_WIDTH },
});
