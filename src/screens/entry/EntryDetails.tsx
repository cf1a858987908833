import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatePicker } from '../../components/pickers/useDatePicker';
import { useOptionPicker } from '../../components/pickers/useOptionPicker';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { addMonths, getLaterDate } from '../../domain/calendarDate';
import {
  getOccurrenceDate,
  RECURRENCES,
  type SeriesRecurrence,
} from '../../domain/recurrence';
import type { Schedule } from '../../domain/seriesEdit';
import { useFormatter } from '../../hooks/useFormatter';
import { NoteRow } from './NoteRow';
import type { UpdateEntryValues } from './useEntryForm';

export interface EntryDetailsProps extends Schedule {
  note: string;
  onChange: UpdateEntryValues;
  onNoteFocusChange(isFocused: boolean): void;
}

const SUGGESTED_SERIES_MONTH_COUNT = 12;

/** The note, date and recurrence rows of the entry form. */
export const EntryDetails = memo(function EntryDetailsView({
  note,
  date,
  recurrence,
  recurrenceEnd,
  onChange,
  onNoteFocusChange,
}: EntryDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatter();
  const pickDate = useDatePicker();
  const pickOption = useOptionPicker();

  function formatNextDates(option: SeriesRecurrence): string {
    const [firstDate, secondDate] = [1, 2].map(index =>
      formatDate(
        getOccurrenceDate(date, option, index),
        option === 'yearly' ? 'medium' : 'dayMonth',
      ),
    );
    return t('entry.nextDates', { firstDate, secondDate });
  }

  async function changeDate(): Promise<void> {
    const pickedDate = await pickDate({ title: t('common.date'), date });
    onChange({ date: pickedDate ?? date });
  }

  async function changeRecurrence(): Promise<void> {
    const pickedRecurrence = await pickOption({
      title: t('entry.repeat'),
      selectedValue: recurrence,
      options: RECURRENCES.map(value => ({
        value,
        label: t(`entry.recurrences.${value}`),
        description: value === 'none' ? undefined : formatNextDates(value),
      })),
    });
    onChange({ recurrence: pickedRecurrence ?? recurrence });
  }

  async function pickEndDate(): Promise<void> {
    const pickedDate = await pickDate({
      title: t('entry.end.pickerTitle'),
      date: getLaterDate(
        date,
        recurrenceEnd ?? addMonths(date, SUGGESTED_SERIES_MONTH_COUNT),
      ),
      minimumDate: date,
    });
    onChange({ recurrenceEnd: pickedDate ?? recurrenceEnd });
  }

  async function changeOrRemoveEndDate(): Promise<void> {
    const choice = await pickOption({
      title: t('entry.end.label'),
      selectedValue: 'onDate',
      options: [
        { value: 'never', label: t('entry.end.never') },
        { value: 'onDate', label: t('entry.end.onDate') },
      ],
    });
    if (choice === 'never') {
      onChange({ recurrenceEnd: null });
    } else if (choice === 'onDate') {
      await pickEndDate();
    }
  }

  return (
    <RowGroup variant="inset">
      <NoteRow
        note={note}
        onChange={onChange}
        onFocusChange={onNoteFocusChange}
      />
      <SettingsRow
        icon={Calendar}
        label={t('common.date')}
        value={formatRelativeDate(date, 'weekday')}
        onPress={changeDate}
      />
      <SettingsRow
        icon={Repeat}
        label={t('entry.repeat')}
        value={t(`entry.recurrences.${recurrence}`)}
        onPress={changeRecurrence}
      />
      {recurrence !== 'none' && (
        <SettingsRow
          icon={CalendarCheck}
          label={t('entry.end.label')}
          value={
            recurrenceEnd
              ? formatDate(recurrenceEnd, 'medium')
              : t('entry.end.never')
          }
          onPress={recurrenceEnd ? changeOrRemoveEndDate : pickEndDate}
        />
      )}
    </RowGroup>
  );
});
