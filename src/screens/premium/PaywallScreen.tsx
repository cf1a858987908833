import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientHeader } from '../../components/GradientHeader';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { Plan } from '../../domain/entitlement';
import { useCompactDisplay } from '../../hooks/useCompactDisplay';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { useListPlanOffersQuery } from '../../store/plansApi';
import { selectPremium } from '../../store/premiumSlice';
import { spacing } from '../../styles/tokens';
import { AI_FEATURES } from './aiFeatures';
import { PaywallFooter } from './PaywallFooter';
import { PlanOptions, PlanOptionsSkeleton } from './PlanOptions';

export function PaywallScreen({
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useCompactDisplay();
  const { status } = useAppSelector(selectPremium);
  const { data: offers = [], isFetching, refetch } = useListPlanOffersQuery();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const selectedOffer =
    offers.find(offer => offer.plan === selectedPlan) ?? offers.at(0);

  // Covers a purchase, a restore, and a pending purchase that is approved while this screen is open.
  useEffect(() => {
    if (status === 'premium') {
      navigation.replace('SubscriptionSuccess');
    }
  }, [status, navigation]);

  const header = (
    <GradientHeader>
      <View style={styles.topRow}>
        <Pill label={t('premium.name')} icon={Sparkles} variant="header" />
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="header"
          onPress={navigation.goBack}
        />
      </View>
      <AppText
        role="heading"
        variant="title"
        color="onHeader"
        style={styles.headline}
      >
        {t('premium.paywall.headline')}
      </AppText>
    </GradientHeader>
  );
  const features = (
    <View>
      {AI_FEATURES.map(({ key, icon, color }) => (
        <ListRow
          key={key}
          leading={<IconBadge icon={icon} color={color} />}
          title={t(`premium.paywall.${key}.title`)}
          subtitle={t(`premium.paywall.${key}.message`)}
        />
      ))}
    </View>
  );
  return (
    <Screen background="surface">
      <ScreenScrollView header={header} contentStyle={styles.content}>
        {/* On a short display the features would push the second plan out of view. */}
        {!isShort && features}
        {isFetching && !selectedOffer && <PlanOptionsSkeleton />}
        {selectedOffer && (
          <PlanOptions
            offers={offers}
            selectedPlan={selectedOffer.plan}
            onSelect={setSelectedPlan}
          />
        )}
        {isShort && features}
      </ScreenScrollView>
      <PaywallFooter
        offer={selectedOffer}
        isLoading={isFetching}
        onReloadOffers={refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  headline: { fontSize: 32, lineHeight: 38, marginTop: spacing.xs },
  content: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
