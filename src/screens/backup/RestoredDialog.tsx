import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Dialog } from '../../components/overlays/Dialog';
import { useOverlayState } from '../../components/overlays/OverlayHost';
import type { RestoreResult } from '../../operations/backup/restoreBackup';

export function RestoredDialog({
  addedOccurrenceCount,
  areSettingsRestored,
}: RestoreResult): ReactElement {
  const { t } = useTranslation();
  const { close } = useOverlayState();
  return (
    <Dialog
      badge={<IconBadge icon={Check} color="accent" size={48} />}
      title={t('backup.restored.title')}
      message={t('backup.restored.message')}
      actions={<Button label={t('common.done')} onPress={close} />}
    >
      {!areSettingsRestored && (
        <Banner message={t('backup.restored.settingsFailure')} />
      )}
      {addedOccurrenceCount > 0 && (
        <Banner
          tone="neutral"
          icon={Repeat}
          message={t('backup.restored.occurrences', {
            count: addedOccurrenceCount,
          })}
        />
      )}
    </Dialog>
  );
}
