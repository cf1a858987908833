import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeDuplicates } from '../../domain/collections';
import { getCurrencySymbol } from '../../domain/currency';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useFormatter } from '../../hooks/useFormatter';
import { searchCurrencies } from '../../i18n/searchCurrencies';
import { useAppSelector } from '../../store/hooks';
import { useListCurrenciesInUseQuery } from '../../store/ratesApi';
import { selectSettings } from '../../store/settingsSlice';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { EmptyState } from '../EmptyState';
import { useShowOverlay } from '../overlays/OverlayHost';
import { Sheet } from '../overlays/Sheet';
import { SearchField } from '../SearchField';
import { OptionRow } from './OptionRow';

interface CurrencySheetProps {
  selectedCurrency: string;
  onSelect(currency: string): void;
}

function CurrencyBadge({ currency }: { currency: string }): ReactElement {
  const styles = useStyles();
  const symbol = getCurrencySymbol(currency);
  return (
    <View aria-hidden style={styles.symbol}>
      <AppText
        variant={symbol.length > 2 ? 'label' : 'body'}
        weight="semiBold"
        shrinkToFit
      >
        {symbol}
      </AppText>
    </View>
  );
}

function CurrencySheet({
  selectedCurrency,
  onSelect,
}: CurrencySheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { getCurrencyName } = useFormatter();
  const { language } = useAppSelector(selectSettings);
  const { data: currenciesInUse = [] } = useListCurrenciesInUseQuery();
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');

  const matches = useMemo(
    () => searchCurrencies(query, language),
    [query, language],
  );
  const firstCurrencies = removeDuplicates([
    ...currenciesInUse,
    selectedCurrency,
  ]);
  const sections = [
    {
      title: t('common.currencyPicker.inUse'),
      data: firstCurrencies.filter(currency => matches.includes(currency)),
    },
    {
      title: t('common.currencyPicker.all'),
      data: matches.filter(currency => !firstCurrencies.includes(currency)),
    },
  ].filter(section => section.data.length > 0);

  return (
    <Sheet title={t('common.currency')} isFullHeight>
      <View style={styles.search}>
        <SearchField
          label={t('common.currencyPicker.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetSectionList
        sections={sections}
        keyExtractor={currency => currency}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        // The default of 21 screens would render all currencies, and again on each keystroke.
        windowSize={5}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <View style={styles.noMatch}>
            <EmptyState
              icon={SearchX}
              title={t('common.currencyPicker.noMatchTitle')}
              message={t('common.currencyPicker.noMatchMessage')}
            />
          </View>
        }
        renderSectionHeader={({ section }) => (
          <AppText
            role="heading"
            variant="caption"
            weight="medium"
            color="textSecondary"
            style={styles.sectionTitle}
          >
            {section.title}
          </AppText>
        )}
        renderItem={({ item: currency }) => (
          <OptionRow
            title={getCurrencyName(currency)}
            subtitle={currency}
            isSelected={currency === selectedCurrency}
            onPress={() => onSelect(currency)}
            leading={<CurrencyBadge currency={currency} />}
          />
        )}
      />
    </Sheet>
  );
}

export function useCurrencyPicker(): (
  selectedCurrency: string,
) => Promise<string | undefined> {
  const showOverlay = useShowOverlay();
  return useCallback(
    selectedCurrency =>
      showOverlay<string>(close => (
        <CurrencySheet selectedCurrency={selectedCurrency} onSelect={close} />
      )),
    [showOverlay],
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxs },
  list: { paddingHorizontal: spacing.gutter },
  noMatch: { paddingTop: spacing.md },
  sectionTitle: { paddingTop: spacing.sm },
  symbol: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
}));
