import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { Footer } from '../../components/Footer';
import { Gradient } from '../../components/Gradient';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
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
  const insets = useSafeAreaInsets();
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
    <Screen>
      <Gradient name="header" />
      <ScreenScrollView
        contentStyle={[styles.content, { paddingTop: insets.top + spacing.xl }]}
      >
        <Logo size={88} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            color="onHeader"
            align="center"
          >
            {t('lock.title')}
          </AppText>
          <AppText color="onHeaderSecondary" align="center">
            {t('lock.message')}
          </AppText>
        </View>
      </ScreenScrollView>
      <Footer>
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
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  titles: { gap: spacing.sm },
  hint: { paddingVertical: spacing.xs },
});
