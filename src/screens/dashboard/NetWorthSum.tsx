import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Equal from 'lucide-react-native/icons/equal';
import Layers from 'lucide-react-native/icons/layers';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/AmountText';
import { IconBadge, type IconBadgeProps } from '../../components/IconBadge';
import { IncompleteTag } from '../../components/IncompleteTag';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { SignDisplay } from '../../domain/amountFormat';
import { addDays } from '../../domain/calendarDate';
import type { NetWorth } from '../../domain/netWorth';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import { useFormatter } from '../../hooks/useFormatter';
import type { FontWeight } from '../../styles/tokens';

export interface NetWorthSumProps {
  netWorth: NetWorth;
  onOpenSnapshot(): void;
}

interface SumRowProps
  extends ListRowProps, Pick<IconBadgeProps, 'icon' | 'color'> {
  amountMinor: number;
  sign?: SignDisplay;
  weight?: FontWeight;
}

function SumRow({
  icon,
  color,
  amountMinor,
  sign,
  weight = 'medium',
  ...rowProps
}: SumRowProps): ReactElement {
  const { isNarrow } = useCompactDisplay();
  return (
    <ListRow
      {...rowProps}
      leading={!isNarrow && <IconBadge icon={icon} color={color} />}
      trailing={
        <AmountText amountMinor={amountMinor} sign={sign} weight={weight} />
      }
    />
  );
}

/** Assets minus liabilities for today's snapshot; otherwise the last snapshot, plus income, minus expenses. */
export function NetWorthSum({
  netWorth,
  onOpenSnapshot,
}: NetWorthSumProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const { snapshot } = netWorth;
  const isEstimate = netWorth.pointType === 'estimate';
  const totalRow = (
    <SumRow
      icon={Equal}
      color="accent"
      title={t(isEstimate ? 'dashboard.sum.estimateTotal' : 'common.netWorth')}
      tags={netWorth.excludedCount > 0 && <IncompleteTag />}
      amountMinor={netWorth.netWorthMinor}
      weight="bold"
    />
  );

  if (!isEstimate) {
    return (
      <RowGroup variant="inset">
        <SumRow
          icon={PiggyBank}
          color="green"
          title={t('common.assets')}
          amountMinor={snapshot.assetsMinor}
        />
        <SumRow
          icon={CreditCard}
          color="coral"
          title={t('common.liabilities')}
          amountMinor={-snapshot.liabilitiesMinor}
        />
        {totalRow}
      </RowGroup>
    );
  }

  const dateRangeText = formatDateRange({
    startDate: addDays(snapshot.date, 1),
    endDate: netWorth.date,
  });
  return (
    <RowGroup variant="inset">
      <SumRow
        icon={Layers}
        color="violet"
        title={t('dashboard.sum.snapshot')}
        subtitle={formatDate(snapshot.date)}
        amountMinor={snapshot.netWorthMinor}
        onPress={onOpenSnapshot}
      />
      <SumRow
        icon={ArrowUp}
        color="green"
        title={t('common.income')}
        subtitle={dateRangeText}
        amountMinor={netWorth.incomeMinor}
        sign="always"
      />
      <SumRow
        icon={ArrowDown}
        color="coral"
        title={t('common.expenses')}
        subtitle={dateRangeText}
        amountMinor={-netWorth.expenseMinor}
      />
      {totalRow}
    </RowGroup>
  );
}
