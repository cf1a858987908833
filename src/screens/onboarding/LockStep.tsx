import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Emblem } from '../../components/Emblem';
import { FailureBanner } from '../../components/FailureBanner';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useLockSetting } from '../lock/useLockSetting';
import { useUnlockMethod } from '../lock/useUnlockMethod';
import { StepLayout, type StepProps } from './StepLayout';

const FEATURES = [
  { key: 'timeout', icon: Timer, color: 'violet' },
  { key: 'switcher', icon: EyeOff, color: 'cyan' },
  { key: 'passcode', icon: KeyRound, color: 'green' },
] as const;

export function LockStep({
  onComplete,
  ...stepProps
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const method = useUnlockMethod();
  const [failureMessage, setFailureMessage] = useState<string>();
  const setLockEnabled = useLockSetting(setFailureMessage);

  async function enableLock(): Promise<void> {
    setFailureMessage(undefined);
    if (await setLockEnabled(true)) {
      await onComplete();
    }
  }

  const footer = method.lacksBiometrics ? (
    <>
      <Banner tone="neutral" message={t('lock.setting.notEnrolled')} />
      <Button
        label={t('lock.onboarding.continueWithout')}
        onPress={onComplete}
      />
    </>
  ) : (
    <>
      {failureMessage !== undefined && (
        <FailureBanner message={failureMessage} />
      )}
      <Button label={t('lock.onboarding.enable')} onPress={enableLock} />
      <Button
        label={t('lock.onboarding.skip')}
        variant="text"
        onPress={onComplete}
      />
    </>
  );
  return (
    <StepLayout
      {...stepProps}
      illustration={<Emblem icon={method.icon} />}
      title={t('lock.onboarding.title')}
      message={t('lock.onboarding.message')}
      footer={footer}
    >
      <RowGroup>
        {FEATURES.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            leading={<IconBadge icon={icon} color={color} />}
            title={t(`lock.onboarding.${key}.title`)}
            subtitle={t(`lock.onboarding.${key}.message`)}
          />
        ))}
      </RowGroup>
    </StepLayout>
  );
}
