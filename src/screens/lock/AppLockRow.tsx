import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import { SwitchRow } from '../../components/SwitchRow';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { useLockSetting } from './useLockSetting';
import { useUnlockMethod } from './useUnlockMethod';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { lockEnabled } = useAppSelector(selectSettings);
  const method = useUnlockMethod();
  const showSnackbar = useSnackbar();
  const setLockEnabled = useLockSetting(message => showSnackbar({ message }));
  const { runAction: toggleLock } = useExclusiveAction(() =>
    setLockEnabled(!lockEnabled),
  );

  function getDescription(): string | undefined {
    if (!method.lacksBiometrics) {
      return undefined;
    }
    if (!lockEnabled) {
      return t('lock.setting.notEnrolled');
    }
    return method.name === 'passcode'
      ? t('lock.setting.passcodeOnly')
      : t('lock.setting.noScreenLock');
  }

  return (
    <SwitchRow
      icon={method.icon}
      label={t('lock.setting.label')}
      description={getDescription()}
      isOn={lockEnabled}
      isDisabled={method.lacksBiometrics && !lockEnabled}
      onChange={toggleLock}
    />
  );
}
