import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IconBadge } from '../../components/IconBadge';
import { Dialog } from '../../components/overlays/Dialog';
import {
  GRACE_PERIOD_DAY_COUNT,
  type PremiumStatus,
} from '../../domain/entitlement';
import { useVerificationRetry } from './useVerificationRetry';

export interface UnverifiedDialogProps {
  onClose(status: PremiumStatus): void;
}

export function UnverifiedDialog({
  onClose,
}: UnverifiedDialogProps): ReactElement {
  const { t } = useTranslation();
  const { retryVerification, hasFailed } = useVerificationRetry(onClose);
  return (
    <Dialog
      badge={<IconBadge icon={CloudOff} color="amber" size={48} />}
      title={t('premium.unverified.title')}
      message={t('premium.unverified.message', {
        dayCount: GRACE_PERIOD_DAY_COUNT,
      })}
      actions={
        <>
          <Button label={t('common.retry')} onPress={retryVerification} />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => onClose('unverified')}
          />
        </>
      }
    >
      {hasFailed && <FieldError message={t('premium.unverified.failure')} />}
    </Dialog>
  );
}
