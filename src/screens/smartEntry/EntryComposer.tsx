import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import {
  countCharacters,
  MAX_ENTRY_TEXT_LENGTH,
  validateEntryText,
} from '../../domain/smartEntry';
import { fontFamilies, radii, sizes, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
import { useAiGuard } from '../premium/useAiGuard';
import { MicrophoneButton } from './MicrophoneButton';
import { RecordingStatus } from './RecordingStatus';
import type { SmartEntryState } from './useSmartEntry';
import type { VoiceRecorder } from './useVoiceRecorder';

export interface EntryComposerProps {
  entry: SmartEntryState;
  recorder: VoiceRecorder;
}

/**
 * The text box, which turns into the recording panel. `MicrophoneButton` has the same
 * position in the tree in both layouts, because remounting it would end the hold.
 */
export function EntryComposer({
  entry,
  recorder,
}: EntryComposerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isFree, requestPremium } = useAiGuard();
  const [isFocused, setIsFocused] = useState(false);
  const { meter } = recorder;
  const textError = validateEntryText(entry.text);
  const isTooLong = textError === 'tooLong';
  const isParseNext = textError === null && entry.text !== entry.parsedText;

  const textBox = isFree ? (
    <Touchable
      aria-label={t('smartEntry.text.label')}
      onPress={requestPremium}
      style={styles.textArea}
    >
      <AppText color="textSecondary" style={styles.text}>
        {entry.text || t('smartEntry.text.placeholder')}
      </AppText>
    </Touchable>
  ) : (
    <AppTextInput
      aria-label={t('smartEntry.text.label')}
      placeholder={t('smartEntry.text.placeholder')}
      multiline
      readOnly={entry.isBusy}
      value={entry.text}
      onChangeText={entry.changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.textArea, styles.text]}
    />
  );

  return (
    <View
      collapsable={false}
      style={
        meter
          ? styles.recordingPanel
          : [
              styles.frame,
              isFocused && styles.focusedFrame,
              isTooLong && styles.invalidFrame,
            ]
      }
    >
      {meter && <RecordingStatus {...meter} />}
      <View style={meter && styles.hidden}>{textBox}</View>
      <View style={styles.actions}>
        {!meter && (
          <>
            <AppText
              variant="caption"
              color={isTooLong ? 'negative' : 'textSecondary'}
              shrinkToFit
              style={styles.characterCount}
            >
              {`${countCharacters(entry.text)} / ${MAX_ENTRY_TEXT_LENGTH}`}
            </AppText>
            <Button
              label={t('smartEntry.parse')}
              variant={isParseNext ? 'primary' : 'secondary'}
              isBusy={entry.status.type === 'parsing'}
              isDisabled={entry.isBusy || isTooLong}
              onPress={entry.submitText}
              style={[styles.parseButton, !isParseNext && styles.surfaceButton]}
            />
          </>
        )}
        <MicrophoneButton recorder={recorder} isDisabled={entry.isBusy} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surfaceInset,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInset,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.negative },
  recordingPanel: { paddingTop: spacing.lg },
  hidden: { display: 'none' },
  textArea: { minHeight: 56, maxHeight: 168 },
  text: {
    fontFamily: fontFamilies.regular,
    fontSize: 18,
    lineHeight: 24,
    verticalAlign: 'top',
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  characterCount: { flex: 1 },
  parseButton: { minHeight: sizes.touchTarget, borderRadius: radii.round },
  surfaceButton: { backgroundColor: colors.surface },
}));
