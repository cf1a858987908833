import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseRateInput, type RateKey } from '../../domain/exchangeRate';
import { SEPARATORS } from '../../domain/numberFormat';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import {
  useDeleteManualRateMutation,
  useSaveManualRateMutation,
} from '../../store/ratesApi';
import { selectSettings } from '../../store/settingsSlice';
import { useRates } from '../../store/useRates';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { useOverlayState, useShowOverlay } from '../overlays/OverlayHost';
import { Sheet } from '../overlays/Sheet';
import { SheetBody } from '../overlays/SheetBody';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { TextField } from '../TextField';
import { useRateText } from './useRateText';

function RateSheet({ currency, date }: RateKey): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const getRateText = useRateText();
  const getErrorMessage = useErrorMessage();
  const { close } = useOverlayState();
  const { displayCurrency, numberFormat } = useAppSelector(selectSettings);
  const appliedRate = useRates([currency], date).rates[currency];
  const [saveManualRate, saveResult] = useSaveManualRateMutation();
  const [deleteManualRate, deleteResult] = useDeleteManualRateMutation();
  const [rateInput, setRateInput] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const rate = parseRateInput(rateInput);
  const failure = saveResult.error ?? deleteResult.error;

  async function saveRate(): Promise<void> {
    setWasSubmitted(true);
    if (
      rate !== null &&
      !(await saveManualRate({ currency, date, rate })).error
    ) {
      close();
    }
  }

  return (
    <Sheet title={t('rates.title')} isDirty={rateInput !== ''}>
      <SheetBody
        footer={
          <>
            {failure && (
              <Banner tone="error" message={getErrorMessage(failure)} />
            )}
            <Button label={t('rates.save')} onPress={saveRate} />
            {appliedRate?.isManual && (
              <Button
                label={t('rates.remove')}
                variant="destructiveText"
                onPress={() => deleteManualRate({ currency, date })}
              />
            )}
          </>
        }
      >
        {appliedRate ? (
          <Card variant="inset">
            <AppText variant="caption" color="textSecondary">
              {formatDate(date, 'long')}
            </AppText>
            <AppText variant="section">
              {getRateText({ currency, date, ...appliedRate })}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(
                `rates.status.${appliedRate.isManual ? 'manual' : appliedRate.rateStatus}`,
              )}
            </AppText>
          </Card>
        ) : (
          <Skeleton height={94} />
        )}
        <Section title={t('rates.ownRate')} variant="minor">
          <TextField
            aria-label={t('rates.ownRate')}
            inputMode="decimal"
            value={rateInput}
            onChangeText={text =>
              setRateInput(
                text.replace(/[.,]/g, SEPARATORS[numberFormat].decimal),
              )
            }
            returnKeyType="done"
            error={
              wasSubmitted && rate === null ? t('rates.invalid') : undefined
            }
            leading={<AppText color="textSecondary">1 {currency} =</AppText>}
            trailing={
              <AppText color="textSecondary">{displayCurrency}</AppText>
            }
          />
          <AppText variant="caption" color="textSecondary">
            {t('rates.ownRateHint', { currency })}
          </AppText>
        </Section>
      </SheetBody>
    </Sheet>
  );
}

/** Returns a function that shows the rate used for a currency and date, and lets the user enter their own. */
export function useRateSheet(): (key: RateKey) => Promise<void> {
  const showOverlay = useShowOverlay();
  return useCallback(
    ({ currency, date }) =>
      showOverlay(() => <RateSheet currency={currency} date={date} />),
    [showOverlay],
  );
}
