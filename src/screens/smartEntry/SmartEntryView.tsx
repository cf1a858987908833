import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ListSkeleton } from '../../components/ListSkeleton';
import { SheetBody } from '../../components/overlays/SheetBody';
import { Section } from '../../components/Section';
import { appendLine } from '../../domain/smartEntry';
import { spacing } from '../../styles/tokens';
import { useAiGuard } from '../premium/useAiGuard';
import { DraftList } from './DraftList';
import { EntryComposer } from './EntryComposer';
import { ExamplePhrases } from './ExamplePhrases';
import { SaveDraftsFooter } from './SaveDraftsFooter';
import { SmartEntryNotices } from './SmartEntryNotices';
import type { SmartEntryState } from './useSmartEntry';
import { useVoiceRecorder } from './useVoiceRecorder';

export interface SmartEntryViewProps {
  entry: SmartEntryState;
  onSaved(savedCount: number): void;
}

/** The body and footer of the entry sheet's Smart side. */
export function SmartEntryView({
  entry,
  onSaved,
}: SmartEntryViewProps): ReactElement {
  const { t } = useTranslation();
  const { isFree, requestPremium } = useAiGuard();
  const recorder = useVoiceRecorder(entry.submitRecording);
  const { text, status, drafts } = entry;
  const isRecording = recorder.meter !== null;

  function appendPhrase(phrase: string): void {
    entry.changeText(appendLine(text, phrase));
  }

  function renderResults(): ReactElement {
    if (status.type === 'transcribing' || status.type === 'parsing') {
      return (
        <Section title={t(`smartEntry.progress.${status.type}`)}>
          <ListSkeleton rowCount={2} />
        </Section>
      );
    }
    return drafts.length > 0 ? (
      <DraftList state={entry} />
    ) : (
      <ExamplePhrases onSelect={isFree ? requestPremium : appendPhrase} />
    );
  }

  function renderFooter(): ReactNode {
    if (isRecording || entry.isBusy) {
      return null;
    }
    if (drafts.length > 0) {
      return (
        <SaveDraftsFooter
          drafts={drafts}
          hasTextChanged={text !== entry.parsedText}
          onSaved={onSaved}
        />
      );
    }
    return (
      isFree && <Button label={t('premium.unlock')} onPress={requestPremium} />
    );
  }

  return (
    <SheetBody contentStyle={styles.content} footer={renderFooter()}>
      <EntryComposer entry={entry} recorder={recorder} />
      {!isRecording && (
        <>
          <SmartEntryNotices entry={entry} />
          {renderResults()}
        </>
      )}
    </SheetBody>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
