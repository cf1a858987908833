import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Equal from 'lucide-react-native/icons/equal';
import Layers from 'lucide-react-native/icons/layers';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/AmountText';
import { IconBadge } from '../../components/IconBadge';
import { IncompleteTag } from '../../components/IncompleteTag';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { addDays } from '../../domain/calendarDate';
import type { NetWorth } from '../../domain/netWorth';
import { useFormatter } from '../../hooks/useFormatter';

export interface NetWorthSumProps {
  netWorth: NetWorth;
  onOpenSnapshot(): void;
}

function TotalRow({ netWorth }: { netWorth: NetWorth }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconBadge icon={Equal} color="accent" />}
      title={t(
        netWorth.pointType === 'snapshot'
          ? 'common.netWorth'
          : 'dashboard.sum.estimateTotal',
      )}
      tags={netWorth.excludedCount > 0 && <IncompleteTag />}
      trailing={
        <AmountText amountMinor={netWorth.netWorthMinor} weight="bold" />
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

  if (netWorth.pointType === 'snapshot') {
    return (
      <RowGroup variant="inset">
        <ListRow
          leading={<IconBadge icon={PiggyBank} color="green" />}
          title={t('common.assets')}
          trailing={
            <AmountText amountMinor={snapshot.assetsMinor} weight="medium" />
          }
        />
        <ListRow
          leading={<IconBadge icon={CreditCard} color="coral" />}
          title={t('common.liabilities')}
          trailing={
            <AmountText
              amountMinor={-snapshot.liabilitiesMinor}
              weight="medium"
            />
          }
        />
        <TotalRow netWorth={netWorth} />
      </RowGroup>
    );
  }

  const dateRangeText = formatDateRange({
    startDate: addDays(snapshot.date, 1),
    endDate: netWorth.date,
  });
  return (
    <RowGroup variant="inset">
      <ListRow
        leading={<IconBadge icon={Layers} color="violet" />}
        title={t('dashboard.sum.snapshot')}
        subtitle={formatDate(snapshot.date)}
        trailing={
          <AmountText amountMinor={snapshot.netWorthMinor} weight="medium" />
        }
        onPress={onOpenSnapshot}
      />
      <ListRow
        leading={<IconBadge icon={ArrowUp} color="green" />}
        title={t('common.income')}
        subtitle={dateRangeText}
        trailing={
          <AmountText
            amountMinor={netWorth.incomeMinor}
            sign="always"
            weight="medium"
          />
        }
      />
      <ListRow
        leading={<IconBadge icon={ArrowDown} color="coral" />}
        title={t('common.expenses')}
        subtitle={dateRangeText}
        trailing={
          <AmountText amountMinor={-netWorth.expenseMinor} weight="medium" />
        }
      />
      <TotalRow netWorth={netWorth} />
    </RowGroup>
  );
}
