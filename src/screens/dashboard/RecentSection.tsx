import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TransactionRow } from '../../components/TransactionRow';
import type { Transaction } from '../../domain/transaction';
import { useEntrySheet } from '../entry/useEntrySheet';

export interface RecentSectionProps {
  transactions: Transaction[];
}

export function RecentSection({
  transactions,
}: RecentSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openEntry, openNewEntry } = useEntrySheet();

  function openTransactions(): void {
    // An empty `categoryIds` clears any filter that the list may still have.
    navigation.navigate('Tabs', {
      screen: 'Transactions',
      params: { categoryIds: [] },
    });
  }

  return (
    <Section
      title={t('dashboard.recent.title')}
      accessory={
        transactions.length > 0 && (
          <Pill
            label={t('dashboard.recent.viewAll')}
            onPress={openTransactions}
          />
        )
      }
    >
      <RowGroup>
        {transactions.map(transaction => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            showsDate
            onPress={() => openEntry(transaction)}
          />
        ))}
        {transactions.length === 0 && (
          <ListRow
            leading={<IconBadge icon={Plus} color="green" />}
            title={t('common.addTransaction')}
            subtitle={t('dashboard.recent.emptyMessage')}
            hasChevron
            onPress={() => openNewEntry()}
          />
        )}
      </RowGroup>
    </Section>
  );
}
