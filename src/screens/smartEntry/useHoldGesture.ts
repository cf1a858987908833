import { useRef, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import type { VoiceRecorder } from './useVoiceRecorder';

interface HoldGesture {
  gesture: PanGesture;
  /** Whether releasing now would cancel the recording. */
  isCancelling: boolean;
}

interface ScreenPosition {
  absoluteX: number;
  absoluteY: number;
}

const CANCEL_DISTANCE = 90;

/**
 * Records from touch to release. The button moves and grows to `buttonRadius` when recording starts,
 * so a release cancels only when it is far from both the first touch and the button.
 */
export function useHoldGesture(
  recorder: VoiceRecorder,
  buttonRadius: number,
): HoldGesture {
  const originRef = useRef<ScreenPosition>({ absoluteX: 0, absoluteY: 0 });
  const distanceRef = useRef(0);
  const [isCancelling, setIsCancelling] = useState(false);

  function updateDistance(distance: number): void {
    distanceRef.current = distance;
    setIsCancelling(distance > CANCEL_DISTANCE);
  }

  const gesture = usePanGesture({
    disableReanimated: true,
    // Activating on the first movement keeps the sheet from being dragged or scrolled.
    minDistance: 0,
    onBegin({ absoluteX, absoluteY }) {
      originRef.current = { absoluteX, absoluteY };
      updateDistance(0);
      recorder.startRecording();
    },
    onUpdate({ absoluteX, absoluteY, x, y }) {
      const origin = originRef.current;
      updateDistance(
        Math.min(
          Math.hypot(
            absoluteX - origin.absoluteX,
            absoluteY - origin.absoluteY,
          ),
          Math.hypot(x - buttonRadius, y - buttonRadius),
        ),
      );
    },
    onFinalize() {
      if (distanceRef.current > CANCEL_DISTANCE) {
        recorder.cancelRecording();
      } else {
        recorder.finishRecording();
      }
    },
  });

  return { gesture, isCancelling };
}
