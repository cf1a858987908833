import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  createEntryValues,
  toEntryValues,
  validateEntry,
  type EntryErrors,
  type EntryInput,
  type EntryValues,
} from '../../domain/entryForm';
import type { Transaction } from '../../domain/transaction';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { selectSettings } from '../../store/settingsSlice';

export type UpdateEntryValues = (changes: Partial<EntryValues>) => void;

export interface EntryFormState {
  values: EntryValues;
  initialValues: EntryValues;
  /** `null` while any field is invalid. */
  input: EntryInput | null;
  errors: EntryErrors;
  isDirty: boolean;
  /** Whether the form edits a saved occurrence of a series. */
  isOccurrence: boolean;
  updateValues: UpdateEntryValues;
}

/** The state of an `EntryForm` for `entry`, a draft or a saved transaction. Without it, a blank expense dated today. */
export function useEntryForm(
  entry?: EntryInput & Partial<Pick<Transaction, 'seriesId'>>,
): EntryFormState {
  const { displayCurrency, numberFormat } = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const [initialValues] = useState(() =>
    entry
      ? toEntryValues(entry, numberFormat)
      : createEntryValues(displayCurrency, today),
  );
  const [values, setValues] = useState(initialValues);
  const updateValues = useCallback<UpdateEntryValues>(
    changes => setValues(current => ({ ...current, ...changes })),
    [],
  );
  const savedOccurrence = entry?.seriesId ? entry : undefined;

  return {
    ...validateEntry(values, numberFormat, savedOccurrence),
    values,
    initialValues,
    isDirty: !shallowEqual(values, initialValues),
    isOccurrence: savedOccurrence !== undefined,
    updateValues,
  };
}
