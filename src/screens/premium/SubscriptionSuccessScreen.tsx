import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Emblem } from '../../components/Emblem';
import { GradientScreen } from '../../components/GradientScreen';
import { useServices } from '../../hooks/useServices';
import { SubscriptionDetails } from './SubscriptionDetails';

export function SubscriptionSuccessScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();

  useEffect(() => {
    haptics.trigger('success');
  }, [haptics]);

  return (
    <GradientScreen
      picture={<Emblem icon={Check} />}
      title={t('premium.success.title')}
      message={t('premium.success.message')}
      footer={
        <Button label={t('common.continue')} onPress={navigation.goBack} />
      }
    >
      <SubscriptionDetails />
    </GradientScreen>
  );
}
