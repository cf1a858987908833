import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useRateSheet } from '../../components/rates/useRateSheet';
import { useRateText } from '../../components/rates/useRateText';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { parsePositiveAmountInput } from '../../domain/amountInput';
import {
  applyRate,
  isRatePending,
  type RateKey,
} from '../../domain/exchangeRate';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { useRates } from '../../store/useRates';
import { spacing } from '../../styles/tokens';

export interface ConversionLineProps extends RateKey {
  amountText: string;
}

/** Extends one line of text to a full touch target. */
const HIT_SLOP = { top: 13, bottom: 13 };

/** The typed amount in the display currency, and the rate used. It opens the rate's sheet. */
export function ConversionLine({
  amountText,
  currency,
  date,
}: ConversionLineProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const getRateText = useRateText();
  const showRate = useRateSheet();
  const { displayCurrency, numberFormat } = useAppSelector(selectSettings);
  const { rates, isRefreshing } = useRates([currency], date);
  const rate = rates[currency];
  const isPending =
    !isRefreshing && isRatePending(rate?.rateStatus ?? 'missing');

  function describeConversion(): string {
    if (!rate || rate.rateStatus === 'missing') {
      return isRefreshing
        ? t('entry.conversion.loading')
        : t('entry.conversion.missing');
    }
    const rateText = getRateText({ ...rate, currency, date });
    const amount = parsePositiveAmountInput(amountText, currency, numberFormat);
    if ('error' in amount) {
      return rateText;
    }
    const { convertedMinor } = applyRate(
      amount.amountMinor,
      currency,
      displayCurrency,
      rate,
    );
    return convertedMinor === null
      ? t('entry.conversion.tooLarge')
      : `≈ ${formatAmount(convertedMinor, { isAlwaysVisible: true })} · ${rateText}`;
  }

  return (
    <Touchable
      accessibilityHint={t('entry.conversion.hint')}
      hitSlop={HIT_SLOP}
      onPress={() => showRate({ currency, date })}
      style={styles.container}
    >
      <View style={styles.line}>
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.text}
        >
          {describeConversion()}
        </AppText>
        <Icon icon={ChevronRight} size={14} color="textSecondary" />
      </View>
      {isPending && <Tag tone="warning" label={t('common.ratePending')} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xxs },
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  text: { flexShrink: 1 },
});
