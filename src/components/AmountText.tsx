import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../hooks/useFormatter';
import { HIDDEN_AMOUNT, type AmountOptions } from '../i18n/numberFormatter';
import { AppText, type AppTextProps } from './AppText';

export interface AmountTextProps
  extends AmountOptions, Omit<AppTextProps, 'children'> {
  amountMinor: number;
}

export function AmountText({
  amountMinor,
  currency,
  precision,
  sign,
  isAlwaysVisible,
  ...textProps
}: AmountTextProps): ReactElement {
  const { t } = useTranslation();
  const text = useFormatter().formatAmount(amountMinor, {
    currency,
    precision,
    sign,
    isAlwaysVisible,
  });
  return (
    <AppText
      variant="emphasis"
      shrinkToFit
      aria-label={text === HIDDEN_AMOUNT ? t('common.hiddenAmount') : undefined}
      {...textProps}
    >
      {text}
    </AppText>
  );
}
