import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  AppTextInput,
  type TextInputHandle,
} from '../../components/AppTextInput';
import { Icon } from '../../components/Icon';
import { fontFamilies, sizes, spacing, typography } from '../../styles/tokens';
import type { UpdateEntryValues } from './useEntryForm';

export interface NoteRowProps {
  note: string;
  onChange: UpdateEntryValues;
  onFocusChange(isFocused: boolean): void;
}

export function NoteRow({
  note,
  onChange,
  onFocusChange,
}: NoteRowProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInputHandle>(null);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={styles.row}
    >
      <Icon icon={NotebookPen} />
      <AppText aria-hidden weight="medium">
        {t('common.note')}
      </AppText>
      <AppTextInput
        ref={inputRef}
        aria-label={t('common.note')}
        value={note}
        placeholder={t('entry.notePlaceholder')}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onChangeText={text => onChange({ note: text })}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.settingsRow,
    maxHeight: 3 * sizes.settingsRow,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    textAlign: 'right',
  },
});
