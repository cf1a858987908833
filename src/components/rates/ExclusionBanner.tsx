import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExclusionScope } from '../../operations/transactionQueries';
import {
  useGetExclusionsQuery,
  useResolvePendingRatesMutation,
} from '../../store/ratesApi';
import { Banner } from '../Banner';
import { useDialogs } from '../overlays/useDialogs';
import { useRateSheet } from './useRateSheet';

export interface ExclusionBannerProps {
  scope: ExclusionScope;
}

/** Says what the totals in `scope` leave out, and renders nothing when they are complete. */
export function ExclusionBanner({ scope }: ExclusionBannerProps): ReactNode {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const showRate = useRateSheet();
  const { data: exclusions, refetch } = useGetExclusionsQuery(scope);
  const [resolvePendingRates] = useResolvePendingRatesMutation();

  async function retryRates(): Promise<void> {
    const { data: update } = await resolvePendingRates();
    const missingRate = (await refetch()).data?.missingRates[0];
    if (!missingRate) {
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('rates.stillMissing.title', { currency: missingRate.currency }),
      message: t(
        update?.failure === null
          ? 'rates.stillMissing.unpublished'
          : 'rates.stillMissing.unreachable',
      ),
      confirmLabel: t('rates.stillMissing.enter'),
      cancelLabel: t('rates.stillMissing.later'),
    });
    if (isConfirmed) {
      showRate(missingRate);
    }
  }

  if (!exclusions) {
    return null;
  }
  const { excludedCount, tooLargeCount, missingRates } = exclusions;
  return (
    <>
      {missingRates.length > 0 && (
        <Banner
          icon={CloudOff}
          message={t('rates.excluded', {
            count: excludedCount - tooLargeCount,
            currencies: missingRates.map(key => key.currency).join(', '),
          })}
          action={{ label: t('common.retry'), onPress: retryRates }}
        />
      )}
      {tooLargeCount > 0 && (
        <Banner message={t('rates.tooLarge', { count: tooLargeCount })} />
      )}
    </>
  );
}
