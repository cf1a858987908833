import Briefcase from 'lucide-react-native/icons/briefcase';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import TramFront from 'lucide-react-native/icons/tram-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useEntrySheet } from '../entry/useEntrySheet';

export interface NoMatchesProps {
  onClearFilters(): void;
}

export function NoTransactions(): ReactElement {
  const { t } = useTranslation();
  const { openNewEntry } = useEntrySheet();
  return (
    <Card>
      <EmptyState
        icon={ReceiptText}
        ringIcons={[ShoppingBasket, TramFront, Briefcase, Utensils]}
        title={t('transactions.empty.title')}
        message={t('transactions.empty.message')}
      >
        <Button label={t('common.addTransaction')} onPress={openNewEntry} />
      </EmptyState>
    </Card>
  );
}

export function NoMatches({ onClearFilters }: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon={SearchX}
        title={t('transactions.noMatch.title')}
        message={t('transactions.noMatch.message')}
      >
        <Button
          label={t('transactions.filters.clear')}
          variant="secondary"
          onPress={onClearFilters}
        />
      </EmptyState>
    </Card>
  );
}
