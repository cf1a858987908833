import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetBody } from '../../components/overlays/SheetBody';
import { useDatePicker } from '../../components/pickers/useDatePicker';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import {
  getEarlierDate,
  getLaterDate,
  type DateRange,
} from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';

export interface DateRangeSheetProps {
  initialRange: DateRange;
  onApply(range: DateRange): void;
}

/** Moving one end of the range past the other moves both, so the range is always valid. */
export function DateRangeSheet({
  initialRange,
  onApply,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const pickDate = useDatePicker();
  const [range, setRange] = useState(initialRange);

  async function changeStartDate(): Promise<void> {
    const startDate = await pickDate({
      title: t('transactions.dates.from'),
      date: range.startDate,
    });
    if (startDate) {
      setRange({ startDate, endDate: getLaterDate(startDate, range.endDate) });
    }
  }

  async function changeEndDate(): Promise<void> {
    const endDate = await pickDate({
      title: t('transactions.dates.to'),
      date: range.endDate,
    });
    if (endDate) {
      setRange({
        startDate: getEarlierDate(range.startDate, endDate),
        endDate,
      });
    }
  }

  return (
    <Sheet title={t('transactions.dates.custom')}>
      <SheetBody
        footer={
          <Button
            label={t('transactions.dates.apply')}
            onPress={() => onApply(range)}
          />
        }
      >
        <RowGroup variant="inset">
          <SettingsRow
            icon={Calendar}
            label={t('transactions.dates.from')}
            value={formatDate(range.startDate, 'medium')}
            onPress={changeStartDate}
          />
          <SettingsRow
            icon={CalendarCheck}
            label={t('transactions.dates.to')}
            value={formatDate(range.endDate, 'medium')}
            onPress={changeEndDate}
          />
        </RowGroup>
      </SheetBody>
    </Sheet>
  );
}
