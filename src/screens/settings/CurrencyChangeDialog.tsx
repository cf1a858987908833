import CloudOff from 'lucide-react-native/icons/cloud-off';
import Coins from 'lucide-react-native/icons/coins';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Dialog } from '../../components/overlays/Dialog';
import { useOverlayState } from '../../components/overlays/OverlayHost';
import { ProgressBar } from '../../components/ProgressBar';
import { useUpdateSettings } from '../../components/settings/useUpdateSettings';
import { Skeleton } from '../../components/Skeleton';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { DisplayCurrencyPreview } from '../../operations/displayCurrency';
import { useAppSelector } from '../../store/hooks';
import { usePreviewDisplayCurrencyMutation } from '../../store/ratesApi';
import { selectConversionProgress } from '../../store/sessionSlice';

export interface CurrencyChangeDialogProps {
  currency: string;
}

function ChangeSummary({
  entryCount,
  pendingCount,
  excludedCount,
  tooLargeCount,
  failure,
}: DisplayCurrencyPreview): ReactElement {
  const { t } = useTranslation();
  const missingCount = excludedCount - tooLargeCount;
  const warnings = [
    failure !== null &&
      pendingCount + missingCount > 0 &&
      t('settings.currencyChange.unreachable'),
    pendingCount > 0 &&
      t('settings.currencyChange.pending', { count: pendingCount }),
    missingCount > 0 &&
      t('settings.currencyChange.missing', { count: missingCount }),
    tooLargeCount > 0 &&
      t('settings.currencyChange.tooLarge', { count: tooLargeCount }),
  ].filter(Boolean);
  return (
    <>
      <AppText color="textSecondary">
        {entryCount === 0
          ? t('settings.currencyChange.noEntries')
          : t('settings.currencyChange.entries', { count: entryCount })}
      </AppText>
      {warnings.length > 0 && (
        <Banner
          icon={failure ? CloudOff : undefined}
          message={warnings.join(' ')}
        />
      )}
    </>
  );
}

export function CurrencyChangeDialog({
  currency,
}: CurrencyChangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useOverlayState();
  const getErrorMessage = useErrorMessage();
  const updateSettings = useUpdateSettings();
  const progress = useAppSelector(selectConversionProgress);
  const [requestPreview, { data: preview, error }] =
    usePreviewDisplayCurrencyMutation();

  useEffect(() => {
    requestPreview(currency);
  }, [currency, requestPreview]);

  async function changeCurrency(): Promise<void> {
    if (await updateSettings({ displayCurrency: currency })) {
      close();
    }
  }

  return (
    <Dialog
      badge={<IconBadge icon={Coins} color="accent" size={48} />}
      title={t('settings.currencyChange.title', { currency })}
      isDismissible={progress === null}
      actions={
        progress === null ? (
          <>
            <Button
              label={t('settings.currencyChange.confirm', { currency })}
              isDisabled={!preview}
              isBusy={!preview && !error}
              onPress={changeCurrency}
            />
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={close}
            />
          </>
        ) : (
          <ProgressBar
            label={t('settings.currencyChange.progress')}
            fraction={progress}
          />
        )
      }
    >
      {preview && <ChangeSummary {...preview} />}
      {error && (
        <Banner
          tone="error"
          message={getErrorMessage(error)}
          action={{
            label: t('common.retry'),
            onPress: () => requestPreview(currency),
          }}
        />
      )}
      {!preview && !error && <Skeleton height={60} />}
    </Dialog>
  );
}
