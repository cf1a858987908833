import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { CategoryBadge } from '../../components/CategoryBadge';
import { ChangeText } from '../../components/ChangeText';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useRateSheet } from '../../components/rates/useRateSheet';
import { useRateText } from '../../components/rates/useRateText';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import type { CalendarDate } from '../../domain/calendarDate';
import { isRatePending } from '../../domain/exchangeRate';
import type { BalanceKind, SnapshotLine } from '../../domain/snapshot';
import type { ComparedLine, SnapshotDetail } from '../../domain/snapshotChange';
import { useCategories } from '../../hooks/useCategories';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';
import { getLineName, KIND_TITLE_KEYS } from './lineText';

export interface BalanceSectionProps {
  kind: BalanceKind;
  snapshot: SnapshotDetail;
}

interface HoldingRowProps {
  line: SnapshotLine;
  /** Shown after the category. */
  originalAmount?: string;
  children: ReactNode;
}

function HoldingRow({
  line,
  originalAmount,
  children,
}: HoldingRowProps): ReactElement {
  const navigation = useNavigation();
  const { categoryId, label } = line;
  const category = useCategories().getCategory(categoryId);
  return (
    <ListRow
      leading={<CategoryBadge category={category} />}
      title={getLineName(line, category)}
      subtitle={[label && category.displayName, originalAmount]
        .filter(Boolean)
        .join(' · ')}
      trailing={children}
      onPress={() => navigation.navigate('CategoryDetail', { categoryId })}
    />
  );
}

interface BalanceRowProps {
  line: ComparedLine;
  date: CalendarDate;
  isNew: boolean;
}

function BalanceRow({ line, date, isNew }: BalanceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const getRateText = useRateText();
  const showRate = useRateSheet();
  const { amountMinor, currency, convertedMinor, changeMinor } = line;
  const isForeign = currency !== line.displayCurrency;
  return (
    <>
      <HoldingRow
        line={line}
        originalAmount={
          isForeign ? formatAmount(amountMinor, { currency }) : undefined
        }
      >
        {convertedMinor === null ? (
          <AppText weight="medium" color="warning" shrinkToFit>
            {t('snapshots.detail.excluded')}
          </AppText>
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
        <View style={styles.rate}>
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

function RemovedBalanceRow({ line }: { line: SnapshotLine }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { amountMinor, currency } = line;
  return (
    <HoldingRow line={line}>
      <Tag label={t('snapshots.detail.removed')} />
      <AppText variant="caption" color="textSecondary" shrinkToFit>
        {t('snapshots.line.previousAmount', {
          amount: formatAmount(amountMinor, { currency }),
        })}
      </AppText>
    </HoldingRow>
  );
}

export function BalanceSection({
  kind,
  snapshot,
}: BalanceSectionProps): ReactNode {
  const { t } = useTranslation();
  const lines = snapshot.lines
    .filter(line => line.kind === kind)
    .sort(
      (first, second) =>
        (second.convertedMinor ?? 0) - (first.convertedMinor ?? 0),
    );
  const removedLines = snapshot.removedLines.filter(line => line.kind === kind);
  if (lines.length + removedLines.length === 0) {
    return null;
  }
  return (
    <Section title={t(KIND_TITLE_KEYS[kind])}>
      <RowGroup>
        {lines.map(line => (
          <BalanceRow
            key={line.id}
            line={line}
            date={snapshot.date}
            isNew={snapshot.previousDate !== null && line.previousLine === null}
          />
        ))}
        {removedLines.map(line => (
          <RemovedBalanceRow key={line.id} line={line} />
        ))}
      </RowGroup>
    </Section>
  );
}

const BADGE_COLUMN_WIDTH = 52;

const styles = StyleSheet.create({
  rate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: BADGE_COLUMN_WIDTH,
    paddingBottom: spacing.sm,
  },
});
