import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetBody } from '../../components/overlays/SheetBody';
import { useServices } from '../../hooks/useServices';
import { SubscriptionDetails } from './SubscriptionDetails';

export function SubscriptionSheet(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function openStore(): Promise<void> {
    setHasFailed(false);
    return Linking.openURL(deviceInfo.getSubscriptionsUrl()).catch(() =>
      setHasFailed(true),
    );
  }

  return (
    <Sheet title={t('premium.name')}>
      <SheetBody
        footer={
          <Button
            label={t('premium.manage.action')}
            icon={ExternalLink}
            onPress={openStore}
          />
        }
      >
        <SubscriptionDetails variant="inset" />
        <AppText variant="caption" color="textSecondary">
          {t('premium.manage.message')}
        </AppText>
        {hasFailed && <FieldError message={t('premium.manage.failure')} />}
      </SheetBody>
    </Sheet>
  );
}
