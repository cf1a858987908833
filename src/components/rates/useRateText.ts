import { useTranslation } from 'react-i18next';
import {
  isRateOutdated,
  type AppliedRate,
  type RateKey,
} from '../../domain/exchangeRate';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

/** Returns a function that words a rate as `1 USD = 0.9 EUR`, with the rate's date when it is much older than `date`. */
export function useRateText(): (rate: RateKey & AppliedRate) => string {
  const { t } = useTranslation();
  const { formatDate, formatRate } = useFormatter();
  const { displayCurrency } = useAppSelector(selectSettings);
  return ({ currency, date, rateUsed, rateDate }) => {
    if (rateUsed === null || rateDate === null) {
      return t('rates.noRate');
    }
    const rate = `1 ${currency} = ${formatRate(rateUsed)} ${displayCurrency}`;
    return isRateOutdated(rateDate, date)
      ? t('rates.datedRate', { rate, date: formatDate(rateDate) })
      : rate;
  };
}
