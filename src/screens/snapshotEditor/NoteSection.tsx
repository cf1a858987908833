import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
import { draftActions, useDraftSelector, useDraftStore } from './draftStore';
import type { FieldFocus } from './fieldFocus';
import { useRowFocus } from './useRowFocus';

export interface NoteSectionProps {
  fieldFocus: FieldFocus;
}

export function NoteSection({ fieldFocus }: NoteSectionProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { dispatch } = useDraftStore();
  const note = useDraftSelector(draft => draft.note);
  const { rowRef, setIsFocused } = useRowFocus(fieldFocus);
  return (
    <View ref={rowRef}>
      <Section title={t('common.note')}>
        <TextField
          aria-label={t('common.note')}
          placeholder={t('snapshots.editor.notePlaceholder')}
          multiline
          value={note}
          onChangeText={text => dispatch(draftActions.changeNote(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          frameStyle={styles.frame}
          style={styles.input}
        />
      </Section>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  input: {
    minHeight: 76,
    maxHeight: 140,
    paddingVertical: spacing.sm,
    verticalAlign: 'top',
  },
}));
