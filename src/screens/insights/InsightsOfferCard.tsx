import ChartPie from 'lucide-react-native/icons/chart-pie';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useAiGuard } from '../premium/useAiGuard';

export function InsightsOfferCard(): ReactElement {
  const { t } = useTranslation();
  const { requestPremium } = useAiGuard();
  return (
    <Card>
      <EmptyState
        icon={Sparkles}
        ringIcons={[ChartPie, TrendingUp, Scale, Zap]}
        title={t('insights.offer.title')}
        message={t('insights.offer.message')}
      >
        <Button label={t('premium.unlock')} onPress={requestPremium} />
      </EmptyState>
    </Card>
  );
}
