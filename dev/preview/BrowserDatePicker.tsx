import { useState, type ReactElement } from 'react';
import {
  addMonths,
  isCalendarDate,
  listDates,
  MAX_DATE,
  MIN_DATE,
  toLocalDate,
} from '../../src/domain/calendarDate';
import { getPeriod } from '../../src/domain/period';
import type { DatePickerProps } from '../../src/services/datePicker';
import './datePicker.css';

/** Stands in for the phone's inline calendar. */
export function BrowserDatePicker({
  date,
  minimumDate = MIN_DATE,
  maximumDate = MAX_DATE,
  language,
  onChange,
}: DatePickerProps): ReactElement {
  const [inputDate, setInputDate] = useState(date);
  const [visibleDate, setVisibleDate] = useState(date);
  const month = getPeriod('month', visibleDate);
  const firstWeek = getPeriod('week', month.startDate);
  const isAllowed = (day: string): boolean =>
    isCalendarDate(day) && day >= minimumDate && day <= maximumDate;

  function selectDate(day: string): void {
    setInputDate(day);
    if (isAllowed(day)) {
      setVisibleDate(day);
      onChange(day);
    }
  }

  return (
    <div className="calendar">
      <input
        type="date"
        aria-label="Calendar date"
        value={inputDate}
        min={minimumDate}
        max={maximumDate}
        onChange={event => selectDate(event.target.value)}
      />
      <button
        aria-label="Previous month"
        onClick={() => setVisibleDate(addMonths(visibleDate, -1))}
      >
        ‹
      </button>
      <button
        aria-label="Next month"
        onClick={() => setVisibleDate(addMonths(visibleDate, 1))}
      >
        ›
      </button>
      {listDates(firstWeek.startDate, firstWeek.endDate).map(day => (
        <small key={day}>
          {toLocalDate(day).toLocaleDateString(language, { weekday: 'short' })}
        </small>
      ))}
      {listDates(firstWeek.startDate, month.endDate).map(day =>
        day < month.startDate ? (
          <span key={day} />
        ) : (
          <button
            key={day}
            aria-pressed={day === date}
            disabled={!isAllowed(day)}
            onClick={() => selectDate(day)}
          >
            {toLocalDate(day).getDate()}
          </button>
        ),
      )}
    </div>
  );
}
