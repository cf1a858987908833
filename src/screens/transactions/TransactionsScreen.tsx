import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { Screen } from '../../components/Screen';
import {
  EMPTY_SELECTION,
  toTransactionFilter,
  type FilterSelection,
} from '../../domain/filterSelection';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { TabParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { TransactionList } from './TransactionList';
import { TransactionsHeader } from './TransactionsHeader';

export type TransactionsScreenProps = BottomTabScreenProps<
  TabParamList,
  'Transactions'
>;

const SEARCH_DELAY_MS = 200;

function readRouteSelection(
  params: TabParamList['Transactions'],
): FilterSelection {
  return {
    ...EMPTY_SELECTION,
    categoryIds: params?.categoryIds ?? [],
    dates: params?.dateRange,
  };
}

export function TransactionsScreen({
  navigation,
  route: { params },
}: TransactionsScreenProps): ReactElement {
  const today = useAppSelector(selectToday);
  const [selection, setSelection] = useState(() => readRouteSelection(params));
  const clearFilters = useCallback(() => setSelection(EMPTY_SELECTION), []);

  useEffect(() => {
    if (params?.categoryIds || params?.dateRange) {
      setSelection(readRouteSelection(params));
      // A tab keeps its params, which would otherwise replace the user's own filters on every return to it.
      navigation.setParams({ categoryIds: undefined, dateRange: undefined });
    }
  }, [navigation, params]);

  const { type, categoryIds, dates } = selection;
  const searchText = useDebouncedValue(
    selection.searchText,
    selection.searchText === '' ? 0 : SEARCH_DELAY_MS,
  );
  const filter = useMemo(
    () => toTransactionFilter({ type, categoryIds, dates, searchText }, today),
    [type, categoryIds, dates, searchText, today],
  );

  return (
    <Screen avoidsKeyboard>
      <TransactionsHeader
        selection={selection}
        onChange={changes =>
          setSelection(current => ({ ...current, ...changes }))
        }
      />
      <TransactionList filter={filter} onClearFilters={clearFilters} />
    </Screen>
  );
}
