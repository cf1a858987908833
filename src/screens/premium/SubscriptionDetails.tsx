import Calendar from 'lucide-react-native/icons/calendar';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, type RowGroupProps } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectPremium } from '../../store/premiumSlice';

export type SubscriptionDetailsProps = Pick<RowGroupProps, 'variant'>;

export function SubscriptionDetails({
  variant,
}: SubscriptionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { plan, renewalDate } = useAppSelector(selectPremium);
  return (
    <RowGroup variant={variant}>
      {plan !== null && (
        <SettingsRow
          icon={Sparkles}
          label={t('premium.plan')}
          value={t(`premium.plans.${plan}`)}
        />
      )}
      {renewalDate !== null && (
        <SettingsRow
          icon={Calendar}
          label={t('premium.renewalDate')}
          value={formatDate(renewalDate, 'medium')}
        />
      )}
    </RowGroup>
  );
}
