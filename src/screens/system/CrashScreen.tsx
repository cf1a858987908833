import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RecordsCard } from './RecordsCard';
import { SystemLayout } from './SystemLayout';

export interface CrashScreenProps {
  onRestart(): void;
}

export function CrashScreen({ onRestart }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SystemLayout
      icon={LifeBuoy}
      title={t('system.crash.title')}
      message={t('system.crash.message')}
      actions={<Button label={t('system.crash.restart')} onPress={onRestart} />}
    >
      <RecordsCard />
    </SystemLayout>
  );
}
