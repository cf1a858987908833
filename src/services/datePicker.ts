import type { ComponentType } from 'react';

/** All dates are calendar dates in `YYYY-MM-DD` form. */
export interface DatePickerProps {
  date: string;
  minimumDate?: string;
  maximumDate?: string;
  language: string;
  onChange(date: string): void;
  onDismiss(): void;
}

export interface DatePickerService {
  /**
   * An `inline` picker is a calendar that the app wraps in a sheet; `onChange` fires on each selection.
   * A `dialog` picker opens its own window on mount; `onChange` fires once, on confirmation.
   */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DatePickerProps>;
}
