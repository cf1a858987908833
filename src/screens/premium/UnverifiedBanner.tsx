import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';
import { selectPremium } from '../../store/premiumSlice';
import { useVerificationRetry } from './useVerificationRetry';

/** Renders only while the cached entitlement is past its grace period. */
export function UnverifiedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useAppSelector(selectPremium);
  const { retryVerification, hasFailed } = useVerificationRetry();
  if (status !== 'unverified') {
    return null;
  }
  return (
    <Banner
      icon={CloudOff}
      message={t(`premium.unverified.${hasFailed ? 'failure' : 'title'}`)}
      action={{ label: t('common.retry'), onPress: retryVerification }}
    />
  );
}
