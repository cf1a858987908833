import { useNavigation } from '@react-navigation/native';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { useUpdateSettings } from '../../components/settings/useUpdateSettings';
import { isAiAllowed, type PremiumStatus } from '../../domain/entitlement';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectPremium } from '../../store/premiumSlice';
import { selectSettings } from '../../store/settingsSlice';
import { ConsentDialog } from './ConsentDialog';
import { UnverifiedDialog } from './UnverifiedDialog';

/** Each request shows whatever the user must do first, and resolves with whether the caller may continue. */
interface AiGuard {
  isFree: boolean;
  hasAiAccess: boolean;
  requestPremium(): Promise<boolean>;
  requestConsent(): Promise<boolean>;
  /** The entitlement, then consent. */
  requestAiAccess(): Promise<boolean>;
}

export function useAiGuard(): AiGuard {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const updateSettings = useUpdateSettings();
  const { clock } = useServices();
  const { status } = useAppSelector(selectPremium);
  const { aiConsentAt } = useAppSelector(selectSettings);

  async function requestPremium(): Promise<boolean> {
    const currentStatus =
      status === 'unverified'
        ? await showOverlay<PremiumStatus>(close => (
            <UnverifiedDialog onClose={close} />
          ))
        : status;
    if (currentStatus === 'free') {
      navigation.navigate('Paywall');
    }
    return currentStatus === 'premium';
  }

  async function requestConsent(): Promise<boolean> {
    if (aiConsentAt !== null) {
      return true;
    }
    const isAccepted = await showOverlay<boolean>(close => (
      <ConsentDialog onDecide={close} />
    ));
    return isAccepted
      ? updateSettings({ aiConsentAt: clock.getNow().toISOString() })
      : false;
  }

  return {
    isFree: status === 'free',
    hasAiAccess: isAiAllowed(status, aiConsentAt),
    requestPremium,
    requestConsent,
    requestAiAccess: async () => (await requestPremium()) && requestConsent(),
  };
}
