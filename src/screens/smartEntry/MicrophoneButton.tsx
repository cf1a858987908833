import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { useScreenReader } from '../../hooks/useScreenReader';
import { radii, sizes, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
import { useAiGuard } from '../premium/useAiGuard';
import { useHoldGesture } from './useHoldGesture';
import type { VoiceRecorder } from './useVoiceRecorder';

export interface MicrophoneButtonProps {
  recorder: VoiceRecorder;
  isDisabled: boolean;
}

interface MicrophoneBadgeProps {
  isRecording: boolean;
  isCancelling: boolean;
}

const RECORDING_SIZE = 88;
const RING_WIDTH = 11;

function MicrophoneBadge({
  isRecording,
  isCancelling,
}: MicrophoneBadgeProps): ReactElement {
  const styles = useStyles();
  const ringStyle = isRecording && [
    styles.ring,
    isCancelling && styles.cancellingRing,
  ];
  return (
    <View style={[ringStyle, styles.badge]}>
      <View style={ringStyle}>
        <IconBadge
          icon={isCancelling ? X : Mic}
          color={isCancelling ? 'coral' : 'accent'}
          size={isRecording ? RECORDING_SIZE : sizes.touchTarget}
        />
      </View>
    </View>
  );
}

/** Held to record. With a screen reader, one tap starts and another stops. */
export function MicrophoneButton({
  recorder,
  isDisabled,
}: MicrophoneButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasAiAccess, requestAiAccess } = useAiGuard();
  const isScreenReaderEnabled = useScreenReader();
  const hold = useHoldGesture(recorder, RECORDING_SIZE / 2 + RING_WIDTH * 2);
  const isRecording = recorder.meter !== null;
  const isCancelling = isRecording && hold.isCancelling;
  const label = t(`smartEntry.voice.${isRecording ? 'stop' : 'record'}`);
  const holdHint = isCancelling ? 'cancelHint' : 'holdHint';
  const badge = (
    <MicrophoneBadge isRecording={isRecording} isCancelling={isCancelling} />
  );

  function handleTap(): void {
    if (isRecording) {
      recorder.finishRecording();
    } else if (hasAiAccess) {
      recorder.startRecording();
    } else {
      requestAiAccess();
    }
  }

  return (
    <View style={isRecording && styles.recording}>
      {hasAiAccess && !isScreenReaderEnabled && !isDisabled ? (
        <GestureDetector gesture={hold.gesture}>
          <View accessible role="button" aria-label={label} collapsable={false}>
            {badge}
          </View>
        </GestureDetector>
      ) : (
        <Touchable aria-label={label} disabled={isDisabled} onPress={handleTap}>
          {badge}
        </Touchable>
      )}
      {isRecording && (
        <AppText
          variant="caption"
          color={isCancelling ? 'negative' : 'textSecondary'}
          align="center"
        >
          {t(
            `smartEntry.voice.${isScreenReaderEnabled ? 'tapHint' : holdHint}`,
          )}
        </AppText>
      )}
      {isRecording && isScreenReaderEnabled && (
        <Button
          label={t('common.cancel')}
          variant="text"
          onPress={recorder.cancelRecording}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ categoryColors }) => ({
  recording: { flex: 1, alignItems: 'center', gap: spacing.sm },
  // The icon is replaced during the hold, so it must not be the target of the touch.
  badge: { pointerEvents: 'none' },
  ring: {
    padding: RING_WIDTH,
    borderRadius: radii.round,
    backgroundColor: categoryColors.green.tint,
  },
  cancellingRing: { backgroundColor: categoryColors.coral.tint },
}));
