import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '../../components/GradientHeader';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyDashboard } from './EmptyDashboard';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView
        header={
          <GradientHeader title={t('dashboard.empty.heading')} overlap={46} />
        }
      >
        <EmptyDashboard />
      </ScreenScrollView>
    </Screen>
  );
}
