import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '../../components/settings/useUpdateSettings';
import { useAuthentication } from './useAuthentication';

/** Returns a function that authenticates the owner, saves `lockEnabled`, and resolves with whether it was saved. */
export function useLockSetting(
  onAuthenticationFailure: (message: string) => void,
): (lockEnabled: boolean) => Promise<boolean> {
  const { t } = useTranslation();
  const authenticateOwner = useAuthentication();
  const updateSettings = useUpdateSettings();
  return async lockEnabled => {
    const result = await authenticateOwner(lockEnabled ? 'enable' : 'disable');
    if (result === 'failed') {
      onAuthenticationFailure(t('lock.setting.failure'));
    }
    return result === 'success' && updateSettings({ lockEnabled });
  };
}
