import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { useBackButton } from '../../hooks/useBackButton';
import { FilterPills, type FilterPillsProps } from './FilterPills';

export type TransactionsHeaderProps = FilterPillsProps;

/** The search field takes the title's row while it is open. */
export function TransactionsHeader({
  selection,
  onChange,
}: TransactionsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function closeSearch(): void {
    setIsSearchOpen(false);
    onChange({ searchText: '' });
  }
  useBackButton(closeSearch, isFocused && isSearchOpen);

  return (
    <GradientHeader
      title={isSearchOpen ? undefined : t('common.tabs.Transactions')}
      actions={
        <IconButton
          icon={Search}
          label={t('transactions.search')}
          variant="header"
          onPress={() => setIsSearchOpen(true)}
        />
      }
    >
      {isSearchOpen && (
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField
              label={t('transactions.search')}
              value={selection.searchText}
              onChangeText={searchText => onChange({ searchText })}
              autoFocus
            />
          </View>
          <Button
            label={t('common.cancel')}
            variant="text"
            onPress={closeSearch}
            style={styles.cancelButton}
          />
        </View>
      )}
      <FilterPills selection={selection} onChange={onChange} />
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  // The field's border makes it taller than the title row that it replaces.
  searchRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -2 },
  searchField: { flex: 1 },
  cancelButton: { paddingRight: 0 },
});
