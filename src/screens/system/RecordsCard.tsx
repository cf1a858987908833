import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useServices } from '../../hooks/useServices';
import { useCsvExport } from '../csvExport/useCsvExport';

/** Gives access to the records while the rest of the app is unavailable. */
export function RecordsCard(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const showCsvExport = useCsvExport();
  return (
    <RowGroup>
      <SettingsRow
        icon={ShieldCheck}
        label={t('system.records.title')}
        description={t('system.records.message')}
      />
      <SettingsRow
        icon={Share}
        label={t('csvExport.title')}
        onPress={showCsvExport}
      />
      <SettingsRow
        icon={Smartphone}
        label={t('system.installedVersion')}
        value={deviceInfo.getAppVersion()}
      />
    </RowGroup>
  );
}
