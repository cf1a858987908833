import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { useOptionPicker } from '../../components/pickers/useOptionPicker';
import { Pill } from '../../components/Pill';
import type { DateRange } from '../../domain/calendarDate';
import {
  DATE_PRESETS,
  isWholePeriod,
  resolveDateRange,
  type FilterSelection,
} from '../../domain/filterSelection';
import { TRANSACTION_TYPES } from '../../domain/transaction';
import { useCategories } from '../../hooks/useCategories';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText } from '../../i18n/dateFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { spacing } from '../../styles/tokens';
import { CategoryFilterSheet } from './CategoryFilterSheet';
import { DateRangeSheet } from './DateRangeSheet';
import { TYPE_LABEL_KEYS } from './typeLabelKeys';

export interface FilterPillsProps {
  selection: FilterSelection;
  onChange(changes: Partial<FilterSelection>): void;
}

interface FilterPillProps {
  /** `undefined` while the filter is not set. */
  value: string | undefined;
  placeholder: string;
  onPress(): void;
}

function FilterPill({
  value,
  placeholder,
  onPress,
}: FilterPillProps): ReactElement {
  return (
    <Pill
      label={value ?? placeholder}
      variant={value === undefined ? 'header' : 'primary'}
      trailingIcon={ChevronDown}
      onPress={onPress}
    />
  );
}

function TypePill({
  selection: { type, categoryIds },
  onChange,
}: FilterPillsProps): ReactElement {
  const { t } = useTranslation();
  const { categories } = useCategories();
  const pickOption = useOptionPicker();

  async function changeType(): Promise<void> {
    const choice = await pickOption({
      title: t('entry.type'),
      selectedValue: type ?? 'all',
      options: [
        { value: 'all', label: t('transactions.filters.allTypes') },
        ...TRANSACTION_TYPES.map(value => ({
          value,
          label: t(TYPE_LABEL_KEYS[value]),
        })),
      ],
    });
    if (choice === 'all') {
      onChange({ type: undefined });
    } else if (choice) {
      // A category of the other type could never match.
      const remainingCategories = categories.filter(
        ({ id, kind }) => kind === choice && categoryIds.includes(id),
      );
      onChange({
        type: choice,
        categoryIds: remainingCategories.map(({ id }) => id),
      });
    }
  }

  return (
    <FilterPill
      value={type && t(TYPE_LABEL_KEYS[type])}
      placeholder={t('transactions.filters.typePlaceholder')}
      onPress={changeType}
    />
  );
}

function CategoryPill({
  selection: { type, categoryIds },
  onChange,
}: FilterPillsProps): ReactElement {
  const { t } = useTranslation();
  const { getCategory } = useCategories();
  const showOverlay = useShowOverlay();

  function formatCategories(): string {
    return categoryIds.length === 1
      ? getCategory(categoryIds[0]).displayName
      : t('transactions.filters.categoryCount', { count: categoryIds.length });
  }

  async function changeCategories(): Promise<void> {
    const pickedIds = await showOverlay<string[]>(close => (
      <CategoryFilterSheet
        type={type}
        initialIds={categoryIds}
        onApply={close}
      />
    ));
    onChange({ categoryIds: pickedIds ?? categoryIds });
  }

  return (
    <FilterPill
      value={categoryIds.length > 0 ? formatCategories() : undefined}
      placeholder={t('common.category')}
      onPress={changeCategories}
    />
  );
}

function DatePill({
  selection: { dates },
  onChange,
}: FilterPillsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const today = useAppSelector(selectToday);
  const pickOption = useOptionPicker();
  const showOverlay = useShowOverlay();
  const isCustom = typeof dates === 'object';
  const customRangeText = isCustom ? formatCustomRange(dates) : undefined;

  function formatCustomRange(range: DateRange): string {
    if (isWholePeriod(range, 'month')) {
      return capitalizeText(formatDate(range.startDate, 'shortMonthYear'));
    }
    return isWholePeriod(range, 'year')
      ? formatDate(range.startDate, 'year')
      : formatDateRange(range);
  }

  async function changeDates(): Promise<void> {
    const choice = await pickOption({
      title: t('common.date'),
      selectedValue: isCustom ? 'custom' : (dates ?? 'any'),
      options: [
        { value: 'any', label: t('transactions.dates.any') },
        ...DATE_PRESETS.map(value => ({
          value,
          label: t(`transactions.dates.${value}`),
          description: formatDateRange(resolveDateRange(value, today)),
        })),
        {
          value: 'custom',
          label: t('transactions.dates.custom'),
          description: customRangeText,
        },
      ],
    });
    if (choice === 'custom') {
      const range = await showOverlay<DateRange>(close => (
        <DateRangeSheet
          initialRange={resolveDateRange(dates ?? 'thisMonth', today)}
          onApply={close}
        />
      ));
      onChange({ dates: range ?? dates });
    } else if (choice) {
      onChange({ dates: choice === 'any' ? undefined : choice });
    }
  }

  return (
    <FilterPill
      value={
        typeof dates === 'string'
          ? t(`transactions.dates.${dates}`)
          : customRangeText
      }
      placeholder={t('transactions.filters.datePlaceholder')}
      onPress={changeDates}
    />
  );
}

export function FilterPills(props: FilterPillsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      <TypePill {...props} />
      <CategoryPill {...props} />
      <DatePill {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the edges of the display, and must not clip the pills' touch targets.
  scrollView: {
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
