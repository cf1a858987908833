import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { AuthenticationResult } from '../../services/biometrics';

/** Returns a function that asks for biometrics, with the phone's passcode as the fallback. */
export function useAuthentication(): (
  purpose: 'unlock' | 'enable' | 'disable',
) => Promise<AuthenticationResult> {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  return async purpose => {
    const { hasScreenLock } = await biometrics.getAvailability();
    if (!hasScreenLock) {
      // Every prompt would fail, and removing the screen lock already required the passcode.
      return 'success';
    }
    return biometrics.authenticate({
      message: t(`lock.prompt.${purpose}`),
      cancelLabel: t('common.cancel'),
      passcodeLabel: t('lock.prompt.usePasscode'),
    });
  };
}
