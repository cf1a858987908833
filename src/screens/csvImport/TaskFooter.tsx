import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { Footer } from '../../components/Footer';
import { ProgressBar } from '../../components/ProgressBar';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ProgressListener } from '../../operations/progress';
import { spacing } from '../../styles/tokens';

export interface TaskFooterProps extends Pick<
  ButtonProps,
  'label' | 'icon' | 'isDisabled'
> {
  progressLabel: string;
  runTask(onProgress: ProgressListener): Promise<void>;
}

/** A task that ends sooner shows no bar, which would only flash. */
const PROGRESS_DELAY_MS = 200;

/** A step's main button, with the progress and failure of its task. Progress re-renders nothing else. */
export function TaskFooter({
  progressLabel,
  runTask,
  ...buttonProps
}: TaskFooterProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const [progress, setProgress] = useState<number | null>(null);
  const [isSlow, setIsSlow] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handlePress(): Promise<void> {
    const timer = setTimeout(() => setIsSlow(true), PROGRESS_DELAY_MS);
    setErrorMessage(null);
    try {
      await runTask(setProgress);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      clearTimeout(timer);
      setIsSlow(false);
      setProgress(null);
    }
  }

  return (
    <Footer isRaised style={styles.footer}>
      {errorMessage !== null && <FailureBanner message={errorMessage} />}
      {isSlow && progress !== null && (
        <ProgressBar label={progressLabel} fraction={progress} />
      )}
      <Button {...buttonProps} onPress={handlePress} />
    </Footer>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });
