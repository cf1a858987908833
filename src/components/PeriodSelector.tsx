import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getEarlierDate, MIN_DATE } from '../domain/calendarDate';
import {
  getPeriod,
  PERIOD_TYPES,
  shiftPeriod,
  type Period,
} from '../domain/period';
import { useFormatter } from '../hooks/useFormatter';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/sessionSlice';
import { sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useDatePicker } from './pickers/useDatePicker';
import { useOptionPicker } from './pickers/useOptionPicker';
import { Pill } from './Pill';
import { Touchable } from './Touchable';

export interface PeriodSelectorProps {
  period: Period;
  onChange(period: Period): void;
}

/** Selects any period up to the one that contains today. */
export function PeriodSelector({
  period,
  onChange,
}: PeriodSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatter();
  const pickDate = useDatePicker();
  const pickOption = useOptionPicker();
  const today = useAppSelector(selectToday);
  const anchorDate = getEarlierDate(period.endDate, today);
  const typeName = t(`common.periodTypes.${period.periodType}`);

  async function selectAnchorDate(): Promise<void> {
    const date = await pickDate({
      title: t('analytics.period.pickDate'),
      date: anchorDate,
      maximumDate: today,
    });
    if (date) {
      onChange(getPeriod(period.periodType, date));
    }
  }

  async function selectPeriodType(): Promise<void> {
    const periodType = await pickOption({
      title: t('analytics.period.type'),
      options: PERIOD_TYPES.map(value => ({
        value,
        label: t(`common.periodTypes.${value}`),
        description: formatPeriod(getPeriod(value, anchorDate)),
      })),
      selectedValue: period.periodType,
    });
    if (periodType) {
      onChange(getPeriod(periodType, anchorDate));
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('analytics.period.previous')}
          isDisabled={period.startDate <= MIN_DATE}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
        <Touchable
          accessibilityHint={t('analytics.period.pickDate')}
          onPress={selectAnchorDate}
          style={styles.title}
        >
          <AppText aria-live="polite" variant="emphasis" shrinkToFit>
            {formatPeriod(period)}
          </AppText>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('analytics.period.next')}
          isDisabled={period.endDate >= today}
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      </View>
      <Pill
        label={typeName}
        aria-label={t('analytics.period.typeLabel', { type: typeName })}
        trailingIcon={ChevronDown}
        onPress={selectPeriodType}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  // The negative margin aligns the chevron, not its touch target, with the gutter.
  stepper: { flex: 1, flexDirection: 'row', marginLeft: -spacing.sm },
  title: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
