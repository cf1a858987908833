import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_DATE,
  MIN_DATE,
  type CalendarDate,
} from '../../domain/calendarDate';
import { useIsCovered } from '../../hooks/useIsCovered';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { useOverlayState, useShowOverlay } from '../overlays/OverlayHost';
import { Sheet } from '../overlays/Sheet';
import { SheetBody } from '../overlays/SheetBody';

interface DatePickerOptions {
  title: string;
  date: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

interface DatePickerOverlayProps extends DatePickerOptions {
  onSelect(date: CalendarDate): void;
}

function DatePickerOverlay({
  title,
  date,
  minimumDate = MIN_DATE,
  maximumDate = MAX_DATE,
  onSelect,
}: DatePickerOverlayProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { presentation, Picker } = useServices().datePicker;
  const { isClosing, close } = useOverlayState();
  const [selectedDate, setSelectedDate] = useState(date);
  const isCovered = useIsCovered();

  useEffect(() => {
    // A dialog has its own window, which would stay above the lock.
    if (presentation === 'dialog' && isCovered) {
      close();
    }
  }, [presentation, isCovered, close]);

  function renderPicker(onChange: (date: CalendarDate) => void): ReactElement {
    return (
      <Picker
        date={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        language={i18n.language}
        onChange={onChange}
        onDismiss={close}
      />
    );
  }

  if (presentation === 'dialog') {
    return isClosing ? null : renderPicker(onSelect);
  }
  return (
    <Sheet title={title}>
      <SheetBody
        footer={
          <Button
            label={t('common.done')}
            onPress={() => onSelect(selectedDate)}
          />
        }
      >
        {renderPicker(setSelectedDate)}
      </SheetBody>
    </Sheet>
  );
}

export function useDatePicker(): (
  options: DatePickerOptions,
) => Promise<CalendarDate | undefined> {
  const showOverlay = useShowOverlay();
  return useCallback(
    options =>
      showOverlay<CalendarDate>(close => (
        <DatePickerOverlay {...options} onSelect={close} />
      )),
    [showOverlay],
  );
}
