import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { GradientScreen } from '../../components/GradientScreen';
import { Logo } from '../../components/Logo';
import type { AuthenticationResult } from '../../services/biometrics';
import { spacing } from '../../styles/tokens';
import { useUnlockMethod } from './useUnlockMethod';

export interface LockScreenProps {
  /** The screen prompts by itself once for each value. */
  promptRequestCount: number;
  onRequestUnlock(): Promise<AuthenticationResult>;
}

export function LockScreen({
  promptRequestCount,
  onRequestUnlock,
}: LockScreenProps): ReactElement {
  const { t } = useTranslation();
  const method = useUnlockMethod();
  const [hasFailed, setHasFailed] = useState(false);

  async function requestUnlock(): Promise<void> {
    setHasFailed(false);
    setHasFailed((await onRequestUnlock()) === 'failed');
  }

  // This leaves the button enabled: Android never answers a prompt that opens just as the app leaves the foreground.
  const promptAutomatically = useEffectEvent(requestUnlock);
  useEffect(() => {
    promptAutomatically();
  }, [promptRequestCount]);

  return (
    <GradientScreen
      picture={<Logo size={88} />}
      title={t('lock.title')}
      message={t('lock.message')}
      footer={
        <>
          {hasFailed && <FailureBanner message={t('lock.failure')} />}
          <Button
            icon={method.icon}
            label={t(
              `lock.unlock.${method.name === 'none' ? 'unknown' : method.name}`,
            )}
            onPress={requestUnlock}
          />
          {!method.lacksBiometrics && (
            <AppText
              variant="caption"
              weight="medium"
              color="onHeaderSecondary"
              align="center"
              style={styles.hint}
            >
              {t('lock.passcodeHint')}
            </AppText>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: spacing.xs },
});
