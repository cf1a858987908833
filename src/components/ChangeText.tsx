import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText, type AmountTextProps } from './AmountText';
import { AppText } from './AppText';

export interface ChangeTextProps extends AmountTextProps {
  /** For a liability, a decrease is the favourable direction. */
  isLiability?: boolean;
}

/** Below this, rounding to whole units would hide most of a change, or all of it. */
const MIN_ROUNDED_CHANGE_MINOR = 1000;

export function getChangePrecision(changeMinor: number): 'exact' | 'whole' {
  return Math.abs(changeMinor) < MIN_ROUNDED_CHANGE_MINOR ? 'exact' : 'whole';
}

/** A signed difference, colored by whether it raises net worth. */
export function ChangeText({
  amountMinor,
  isLiability = false,
  precision = getChangePrecision(amountMinor),
  variant = 'caption',
  ...amountProps
}: ChangeTextProps): ReactElement {
  const { t } = useTranslation();
  if (amountMinor === 0) {
    return (
      <AppText variant={variant} color="textSecondary" shrinkToFit>
        {t('common.noChange')}
      </AppText>
    );
  }
  const isFavourable = isLiability ? amountMinor < 0 : amountMinor > 0;
  return (
    <AmountText
      amountMinor={amountMinor}
      sign="always"
      precision={precision}
      variant={variant}
      color={isFavourable ? 'positive' : 'negative'}
      {...amountProps}
    />
  );
}
