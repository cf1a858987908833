import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import { fromLocalDate, toLocalDate } from '../../domain/calendarDate';
import type { DatePickerProps, DatePickerService } from '../datePicker';

interface PickerOptions {
  mode: 'date';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange(event: unknown, selectedDate: Date): void;
}

const MONDAY = 1;

/** The native pickers compare local instants, so each limit extends to the edge of its day. */
function toPickerOptions({
  date,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): PickerOptions {
  return {
    mode: 'date',
    value: toLocalDate(date),
    minimumDate: minimumDate ? startOfDay(toLocalDate(minimumDate)) : undefined,
    maximumDate: maximumDate ? endOfDay(toLocalDate(maximumDate)) : undefined,
    onValueChange: (_event, selectedDate) =>
      onChange(fromLocalDate(selectedDate)),
  };
}

function InlineDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...toPickerOptions(props)}
      display="inline"
      locale={props.language}
      style={styles.inlinePicker}
    />
  );
}

function DialogDatePicker(props: DatePickerProps): null {
  const onChange = useEffectEvent(props.onChange);
  const onDismiss = useEffectEvent(() => props.onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerOptions({ ...props, onChange }),
      firstDayOfWeek: MONDAY,
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    // The dialog has its own window, which would stay above the lock screen. It is closed on
    // returning to the foreground because Android cannot dismiss a fragment in the background.
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        onDismiss();
      }
    });
    return () => {
      subscription.remove();
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

export function createDatePickerService(): DatePickerService {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogDatePicker }
    : { presentation: 'inline', Picker: InlineDatePicker };
}

const styles = StyleSheet.create({
  // The calendar has a fixed width of its own.
  inlinePicker: { alignSelf: 'center' },
});
