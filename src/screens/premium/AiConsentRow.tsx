import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import { useUpdateSettings } from '../../components/settings/useUpdateSettings';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { useAiGuard } from './useAiGuard';

export function AiConsentRow(): ReactElement {
  const { t } = useTranslation();
  const { aiConsentAt } = useAppSelector(selectSettings);
  const { requestConsent } = useAiGuard();
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();

  async function revokeConsent(): Promise<void> {
    if (await updateSettings({ aiConsentAt: null })) {
      showSnackbar({ message: t('premium.consent.revoked') });
    }
  }

  return (
    <SwitchRow
      icon={Sparkles}
      label={t('premium.consent.setting')}
      isOn={aiConsentAt !== null}
      onChange={isOn => (isOn ? requestConsent() : revokeConsent())}
    />
  );
}
