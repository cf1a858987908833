import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { HIDDEN_AMOUNT } from '../../i18n/numberFormatter';

/** Returns a function that formats an amount for an accessibility label, in words when amounts are hidden. */
export function useSpokenAmount(): (amountMinor: number) => string {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  return amountMinor => {
    const text = formatAmount(amountMinor);
    return text === HIDDEN_AMOUNT ? t('common.hiddenAmount') : text;
  };
}
