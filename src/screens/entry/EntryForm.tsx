import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { FieldError } from '../../components/FieldError';
import { SheetBody } from '../../components/overlays/SheetBody';
import type { EntryInput } from '../../domain/entryForm';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { spacing } from '../../styles/tokens';
import { AmountField } from './AmountField';
import { CategoryGrid } from './CategoryGrid';
import { ConversionLine } from './ConversionLine';
import { EntryDetails } from './EntryDetails';
import { EntryNotices, TransferHint } from './EntryNotices';
import { SnapshotNotice } from './SnapshotNotice';
import { TypeSelector } from './TypeSelector';
import type { EntryFormState } from './useEntryForm';
import { useFormScroll } from './useFormScroll';

export interface EntryFormProps {
  form: EntryFormState;
  submitLabel: string;
  /** Receives only valid input. A rejection is shown above the button, and the input stays. */
  onSubmit(input: EntryInput): Promise<void> | void;
  /** Further actions, below the fields. */
  children?: ReactNode;
}

/** The body and footer of a `Sheet` that edits one entry. */
export function EntryForm({
  form,
  submitLabel,
  onSubmit,
  children,
}: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatAmountError, formatDate } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const { displayCurrency } = useAppSelector(selectSettings);
  const { isShort } = useCompactDisplay();
  const scroll = useFormScroll();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { values, initialValues, input, errors, updateValues } = form;
  const { date, recurrence, recurrenceEnd } = values;
  const schedule = { date, recurrence, recurrenceEnd };
  const isNew = initialValues.amountText === '';

  // An empty or zero amount may be the beginning of a valid one, so it is not reported while typing.
  const isAmountUnfinished =
    errors.amount === 'empty' || errors.amount === 'zero';
  const amountError =
    isAmountUnfinished && !hasSubmitted ? undefined : errors.amount;

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    setFailureMessage(null);
    if (input === null) {
      haptics.trigger('warning');
      if (!errors.amount) {
        // The keypad can cover the messages of the other fields.
        Keyboard.dismiss();
      }
      scroll.scrollToSection(
        errors.amount || errors.category ? 'top' : 'details',
      );
      return;
    }
    try {
      await onSubmit(input);
    } catch (error) {
      setFailureMessage(getErrorMessage(error));
    }
  }

  return (
    <SheetBody
      scrollViewRef={scroll.scrollViewRef}
      contentStyle={isShort ? styles.compactSection : styles.section}
      footer={
        <>
          <SnapshotNotice date={date} />
          {failureMessage !== null && (
            <FailureBanner message={failureMessage} />
          )}
          <Button label={submitLabel} onPress={submitForm} />
        </>
      }
    >
      <TypeSelector type={values.type} onChange={updateValues} />
      <View>
        <AmountField
          amountText={values.amountText}
          currency={values.currency}
          onChange={updateValues}
        />
        {amountError && (
          <FieldError
            message={formatAmountError(amountError, values.currency)}
            align="center"
          />
        )}
        {values.currency !== displayCurrency && (
          <ConversionLine
            amountText={values.amountText}
            currency={values.currency}
            date={date}
          />
        )}
      </View>
      <CategoryGrid
        type={values.type}
        categoryId={values.categoryId}
        initialCategoryId={initialValues.categoryId}
        onChange={updateValues}
      />
      {hasSubmitted && errors.category && (
        <FieldError message={t('entry.category.missing')} align="center" />
      )}
      <View onLayout={scroll.onDetailsLayout} style={styles.section}>
        <EntryDetails
          {...schedule}
          note={values.note}
          onChange={updateValues}
          onNoteFocusChange={scroll.setIsNoteFocused}
        />
        {errors.recurrenceEnd && (
          <FieldError
            message={t('entry.end.beforeDate', { date: formatDate(date) })}
          />
        )}
        <EntryNotices {...schedule} isOccurrence={form.isOccurrence} />
      </View>
      {isNew && <TransferHint />}
      {children}
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  compactSection: { gap: spacing.xs },
});
