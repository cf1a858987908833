import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { BiometryType } from '../../services/biometrics';

/** `none` is a phone without a screen lock; `unknown` lasts until the phone has answered. */
type MethodName = BiometryType | 'passcode' | 'none' | 'unknown';

interface UnlockMethod {
  name: MethodName;
  icon: LucideIcon;
  lacksBiometrics: boolean;
}

const ICONS: Record<MethodName, LucideIcon> = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  biometrics: FingerprintPattern,
  passcode: LockKeyhole,
  none: LockKeyhole,
  unknown: LockKeyhole,
};

/** How the phone authenticates its owner. It is read again on resume, after a possible visit to the phone's settings. */
export function useUnlockMethod(): UnlockMethod {
  const { appState, biometrics } = useServices();
  const [name, setName] = useState<MethodName>('unknown');

  useEffect(() => {
    async function readMethod(): Promise<void> {
      const { biometryType, hasScreenLock } =
        await biometrics.getAvailability();
      setName(biometryType ?? (hasScreenLock ? 'passcode' : 'none'));
    }
    readMethod();
    return appState.subscribe(status => status === 'active' && readMethod());
  }, [appState, biometrics]);

  return {
    name,
    icon: ICONS[name],
    lacksBiometrics: name === 'passcode' || name === 'none',
  };
}
