import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectPremium } from '../../store/premiumSlice';
import { radii, spacing } from '../../styles/tokens';
import { SubscriptionSheet } from './SubscriptionSheet';
import { useAiGuard } from './useAiGuard';

const CARD_HEIGHT = 76;

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const showOverlay = useShowOverlay();
  const { requestPremium } = useAiGuard();
  const { isLoaded, status, plan, renewalDate } = useAppSelector(selectPremium);

  function getTitle(): string {
    if (status === 'unverified') {
      return t('premium.unverified.title');
    }
    return status === 'premium' && plan
      ? t('premium.card.title', { plan: t(`premium.plans.${plan}`) })
      : t('premium.name');
  }

  function getSubtitle(): string {
    if (status === 'unverified') {
      return t('premium.card.retryHint');
    }
    return status === 'premium' && renewalDate
      ? t('premium.card.renewal', { date: formatDate(renewalDate, 'medium') })
      : t('premium.card.features');
  }

  function showDetails(): void {
    showOverlay(() => <SubscriptionSheet />);
  }

  if (!isLoaded) {
    return <Skeleton height={CARD_HEIGHT} radius={radii.card} />;
  }
  return (
    <Touchable
      onPress={status === 'premium' ? showDetails : requestPremium}
      style={styles.card}
    >
      <Gradient name="accent" />
      <Logo size={44} />
      <View style={styles.text}>
        <AppText variant="emphasis" color="onAccent">
          {getTitle()}
        </AppText>
        <AppText variant="caption" color="onAccent">
          {getSubtitle()}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});
