import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import { Section } from '../../components/Section';
import { removeDuplicates } from '../../domain/collections';
import type { Draft } from '../../domain/smartEntry';
import { LocaleProvider } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { selectSettings } from '../../store/settingsSlice';
import { EntryNotices } from '../entry/EntryNotices';
import { DraftRow } from './DraftRow';
import { DraftSheet } from './DraftSheet';
import type { DraftsState } from './useDrafts';

export interface DraftListProps {
  state: DraftsState;
}

/** The height of Save all and the note above it. */
const FOOTER_HEIGHT = 80;

/** Exempts `children` from "hide amounts": a draft cannot be confirmed without its amount. */
function VisibleAmounts({ children }: PropsWithChildren): ReactElement {
  const settings = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const visibleSettings = useMemo(
    () => ({ ...settings, areAmountsHidden: false }),
    [settings],
  );
  return (
    <LocaleProvider settings={visibleSettings} today={today}>
      {children}
    </LocaleProvider>
  );
}

export function DraftList({
  state: { drafts, updateDraft, setDraftRemoved },
}: DraftListProps): ReactElement {
  const { t } = useTranslation();
  const showOverlay = useShowOverlay();
  const showSnackbar = useSnackbar();

  async function editDraft(draft: Draft): Promise<void> {
    const editedDraft = await showOverlay<Draft>(close => (
      <DraftSheet draft={draft} onSubmit={close} />
    ));
    if (editedDraft) {
      updateDraft(editedDraft);
    }
  }

  function removeDraft({ id }: Draft): void {
    setDraftRemoved(id, true);
    showSnackbar({
      message: t('smartEntry.drafts.removed'),
      action: {
        label: t('common.undo'),
        onPress: () => setDraftRemoved(id, false),
      },
      bottomOffset: FOOTER_HEIGHT,
    });
  }

  return (
    <Section
      title={t('smartEntry.drafts.title', { count: drafts.length })}
      accessory={
        <View style={styles.hint}>
          <AppText
            variant="caption"
            color="textSecondary"
            align="right"
            shrinkToFit
          >
            {t('smartEntry.drafts.hint')}
          </AppText>
        </View>
      }
    >
      <View style={styles.list}>
        <VisibleAmounts>
          {drafts.map(draft => (
            <DraftRow
              key={draft.id}
              draft={draft}
              onEdit={() => editDraft(draft)}
              onRemove={() => removeDraft(draft)}
            />
          ))}
        </VisibleAmounts>
        {removeDuplicates(drafts.map(({ date }) => date)).map(date => (
          <EntryNotices
            key={date}
            date={date}
            recurrence="none"
            recurrenceEnd={null}
            isOccurrence={false}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ hint: { width: 130 }, list: { gap: 10 } });
