import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useMemo, useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { GradientHeader } from '../../components/GradientHeader';
import { PeriodSelector } from '../../components/PeriodSelector';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getPeriod, type Period } from '../../domain/period';
import type { TabParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { InsightsView } from '../insights/InsightsView';
import { ChartsView } from './ChartsView';

const SEGMENTS = ['charts', 'insights'] as const;

/** The route parameters hold the segment and the period, so a link without `period` opens the current month. */
export function AnalyticsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Analytics'>): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const today = useAppSelector(selectToday);
  const currentMonth = useMemo(() => getPeriod('month', today), [today]);
  const { segment = 'charts', period = currentMonth } = route.params ?? {};

  function setPeriod(newPeriod: Period): void {
    navigation.setParams({ period: newPeriod });
  }

  function showSummary(summaryPeriod: Period): void {
    setPeriod(summaryPeriod);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen>
      <ScreenScrollView
        ref={scrollViewRef}
        header={
          <GradientHeader title={t('common.tabs.Analytics')}>
            <SegmentedControl
              variant="header"
              label={t('common.tabs.Analytics')}
              segments={SEGMENTS.map(value => ({
                value,
                label: t(`analytics.${value}`),
              }))}
              value={segment}
              onChange={value => navigation.setParams({ segment: value })}
            />
          </GradientHeader>
        }
      >
        <PeriodSelector period={period} onChange={setPeriod} />
        {segment === 'charts' ? (
          <ChartsView period={period} />
        ) : (
          <InsightsView period={period} onChangePeriod={showSummary} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
