import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import type { Tone } from '../../components/tone';
import type { PlanOffer } from '../../domain/entitlement';
import { useAnnouncer } from '../../hooks/useAnnouncer';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import { useFormatter } from '../../hooks/useFormatter';
import type { BillingResult } from '../../operations/entitlement';
import type { BillingErrorCode } from '../../services/billing';
import { useAppDispatch } from '../../store/hooks';
import {
  purchaseSubscription,
  restoreSubscription,
} from '../../store/premiumSlice';

export interface PaywallFooterProps {
  /** The selected offer. Absent while loading, and when the store is unavailable. */
  offer?: PlanOffer;
  isLoading: boolean;
  onReloadOffers(): unknown;
}

type Notice = BillingErrorCode | 'nothingToRestore';

const NOTICE_TONES: Record<Notice, Tone> = {
  cancelled: 'neutral',
  pending: 'warning',
  unavailable: 'error',
  nothingToRestore: 'neutral',
};

export function PaywallFooter({
  offer,
  isLoading,
  onReloadOffers,
}: PaywallFooterProps): ReactElement {
  const { t } = useTranslation();
  const announceMessage = useAnnouncer();
  const { formatAmount } = useFormatter();
  const { isShort } = useCompactDisplay();
  const dispatch = useAppDispatch();
  const [requestNotice, setRequestNotice] = useState<Notice | null>(null);
  const [isRequesting, setIsRequesting] = useState(false);
  const notice = requestNotice ?? (offer || isLoading ? null : 'unavailable');

  function showNotice(newNotice: Notice): void {
    setRequestNotice(newNotice);
    announceMessage(t(`premium.paywall.notices.${newNotice}`));
  }

  async function trackRequest(request: {
    unwrap(): Promise<BillingResult>;
  }): Promise<void> {
    setRequestNotice(null);
    setIsRequesting(true);
    try {
      const result = await request.unwrap();
      if ('error' in result) {
        showNotice(result.error);
      } else if (result.status !== 'premium') {
        showNotice('nothingToRestore');
      }
    } catch {
      showNotice('unavailable');
    } finally {
      setIsRequesting(false);
    }
  }

  function reloadOffers(): void {
    setRequestNotice(null);
    onReloadOffers();
  }

  return (
    <Footer isRaised={isShort}>
      {notice && (
        <Banner
          tone={NOTICE_TONES[notice]}
          message={t(`premium.paywall.notices.${notice}`)}
        />
      )}
      {offer ? (
        <Button
          label={t(`premium.paywall.subscribe.${offer.plan}`, {
            price: formatAmount(offer.priceMinor, {
              currency: offer.currency,
              isAlwaysVisible: true,
            }),
          })}
          isDisabled={isRequesting}
          onPress={() =>
            trackRequest(dispatch(purchaseSubscription(offer.plan)))
          }
        />
      ) : (
        <Button
          label={t(isLoading ? 'premium.paywall.loading' : 'common.retry')}
          isBusy={isLoading}
          onPress={reloadOffers}
        />
      )}
      <Button
        label={t('premium.paywall.restore')}
        variant="text"
        isDisabled={isRequesting}
        onPress={() => trackRequest(dispatch(restoreSubscription()))}
      />
      <AppText
        variant="label"
        weight="regular"
        color="textSecondary"
        align="center"
      >
        {t('premium.paywall.terms')}
      </AppText>
    </Footer>
  );
}
