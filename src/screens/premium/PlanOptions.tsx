import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RadioMark } from '../../components/RadioMark';
import { Skeleton } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import {
  getMonthlyPriceMinor,
  getYearlyDiscountPercent,
  type Plan,
  type PlanOffer,
} from '../../domain/entitlement';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface PlanOptionsProps {
  offers: PlanOffer[];
  selectedPlan: Plan;
  onSelect(plan: Plan): void;
}

interface PlanOptionProps {
  offer: PlanOffer;
  discountPercent: number | null;
  isSelected: boolean;
  onPress(): void;
}

const OPTION_HEIGHT = 70;

function PlanOption({
  offer,
  discountPercent,
  isSelected,
  onPress,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatter();
  const priceOptions = { currency: offer.currency, isAlwaysVisible: true };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <ListRow
        leading={<RadioMark isSelected={isSelected} />}
        title={
          <View style={styles.titleRow}>
            <AppText variant="emphasis">
              {t(`premium.plans.${offer.plan}`)}
            </AppText>
            {discountPercent !== null && (
              <Tag
                tone="accent"
                label={t('premium.paywall.discount', {
                  percent: formatPercent(discountPercent / 100),
                })}
              />
            )}
          </View>
        }
        subtitle={t(`premium.paywall.billing.${offer.plan}`, {
          price: formatAmount(getMonthlyPriceMinor(offer), priceOptions),
        })}
        trailing={
          <AmountText amountMinor={offer.priceMinor} {...priceOptions} />
        }
      />
    </Touchable>
  );
}

export function PlanOptions({
  offers,
  selectedPlan,
  onSelect,
}: PlanOptionsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={t('premium.plan')} style={styles.list}>
      {offers.map(offer => (
        <PlanOption
          key={offer.plan}
          offer={offer}
          discountPercent={
            offer.plan === 'yearly' ? getYearlyDiscountPercent(offers) : null
          }
          isSelected={offer.plan === selectedPlan}
          onPress={() => {
            haptics.trigger('selection');
            onSelect(offer.plan);
          }}
        />
      ))}
    </View>
  );
}

export function PlanOptionsSkeleton(): ReactElement {
  return (
    <View style={useStyles().list}>
      <Skeleton height={OPTION_HEIGHT} radius={radii.card} />
      <Skeleton height={OPTION_HEIGHT} radius={radii.card} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: 10 },
  option: {
    minHeight: OPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selectedOption: { borderColor: colors.primary },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
}));
