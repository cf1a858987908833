import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { useFormatter } from '../hooks/useFormatter';
import { HIDDEN_AMOUNT, type AmountOptions } from '../i18n/numberFormatter';
import { fontFamilies } from '../styles/tokens';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';

export interface HeroAmountProps extends AmountOptions {
  amountMinor: number;
}

/** The large figure at the top of a screen, with smaller decimals. */
export function HeroAmount({
  amountMinor,
  ...options
}: HeroAmountProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { major, fraction, suffix } = useFormatter().formatAmountParts(
    amountMinor,
    options,
  );
  return (
    <AppText
      variant="display"
      color="onHeader"
      shrinkToFit
      aria-label={
        major === HIDDEN_AMOUNT ? t('common.hiddenAmount') : undefined
      }
    >
      {major}
      <Text style={[styles.fraction, { color: colors.onHeaderSecondary }]}>
        {fraction + suffix}
      </Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  fraction: {
    fontSize: 24,
    fontFamily: fontFamilies.semiBold,
    letterSpacing: 0,
  },
});
