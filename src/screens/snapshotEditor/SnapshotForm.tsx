import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/NavigationBar';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BALANCE_KINDS } from '../../domain/snapshot';
import { listActiveLines } from '../../domain/snapshotDraft';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { useRates } from '../../store/useRates';
import { spacing } from '../../styles/tokens';
import { DateSection } from './DateSection';
import { useDraftSelector, useDraftStore } from './draftStore';
import { EditorFooter } from './EditorFooter';
import { createFieldFocus } from './fieldFocus';
import { LineSection } from './LineSection';
import { NoteSection } from './NoteSection';
import { useEditorActions } from './useEditorActions';

export interface SnapshotFormProps {
  title: string;
}

export function SnapshotForm({ title }: SnapshotFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useDraftStore();
  const insets = useSafeAreaInsets();
  const { areAmountsHidden } = useAppSelector(selectSettings);
  const date = useDraftSelector(draft => draft.date);
  const isSaved = useDraftSelector(draft => draft.savedSnapshot !== null);
  const currencies = useDraftSelector(
    draft => draft.lines.map(line => line.currency),
    shallowEqual,
  );
  const liveRates = useRates(currencies, date);
  const footerSize = useLayoutSize();
  const [fieldFocus] = useState(() => {
    const draft = store.getState();
    const [firstLine] = listActiveLines(draft);
    // Focusing an amount shows it, so a hidden one waits for a tap.
    const shouldFocus =
      firstLine &&
      !draft.savedSnapshot &&
      !draft.conflictingSnapshotId &&
      !areAmountsHidden;
    return createFieldFocus(shouldFocus ? firstLine.holdingId : null);
  });
  const actions = useEditorActions(fieldFocus);

  return (
    <>
      <NavigationBar
        title={title}
        dismissal="close"
        action={
          isSaved && (
            <IconButton
              icon={Trash2}
              label={t('snapshots.delete.action')}
              onPress={actions.deleteSnapshot}
            />
          )
        }
      />
      <View onLayout={fieldFocus.handleViewportLayout} style={styles.viewport}>
        <ScreenScrollView
          ref={fieldFocus.scrollViewRef}
          onScroll={fieldFocus.handleScroll}
          contentStyle={styles.scrollContent}
        >
          <View
            ref={fieldFocus.contentRef}
            onLayout={fieldFocus.scrollToFocusedRow}
            style={styles.content}
          >
            <DateSection
              onChangeDate={actions.changeDate}
              onOpenSnapshot={actions.openSnapshot}
            />
            {BALANCE_KINDS.map(kind => (
              <LineSection
                key={kind}
                kind={kind}
                liveRates={liveRates}
                fieldFocus={fieldFocus}
                isValidated={actions.isValidated}
                snackbarOffset={footerSize.height - insets.bottom}
              />
            ))}
            <NoteSection fieldFocus={fieldFocus} />
          </View>
        </ScreenScrollView>
      </View>
      <EditorFooter
        liveRates={liveRates}
        failureMessage={actions.failureMessage}
        isValidated={actions.isValidated}
        onSave={actions.saveSnapshot}
        onLayout={footerSize.onLayout}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  scrollContent: { paddingTop: 0, paddingBottom: spacing.xl },
  content: { gap: spacing.md, paddingTop: spacing.xs },
});
