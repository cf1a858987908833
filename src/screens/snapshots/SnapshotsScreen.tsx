import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import { countDaysBetween } from '../../domain/calendarDate';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { useListSnapshotYearsQuery } from '../../store/snapshotsApi';
import { SnapshotList } from './SnapshotList';

export function SnapshotsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const query = useListSnapshotYearsQuery();
  const years = query.isError ? [] : (query.data ?? []);

  function getSubtitle(): string {
    if (years.length === 0) {
      return t('snapshots.list.subtitle');
    }
    const count = countDaysBetween(years[0].snapshots[0].date, today);
    return count > 0
      ? t('snapshots.list.updated', { count })
      : t('snapshots.list.updatedToday');
  }

  function openEditor(): void {
    navigation.navigate('SnapshotEditor');
  }

  return (
    <Screen>
      <GradientHeader
        title={t('common.tabs.Snapshots')}
        subtitle={getSubtitle()}
        actions={
          <>
            <IconButton
              icon={Tags}
              label={t('categories.title')}
              variant="header"
              onPress={() =>
                navigation.navigate('Categories', { kind: 'asset' })
              }
            />
            <IconButton
              icon={Plus}
              label={t('snapshots.new')}
              variant="primary"
              onPress={openEditor}
            />
          </>
        }
      />
      {years.length > 0 ? (
        <SnapshotList years={years} />
      ) : (
        <ScreenScrollView>
          <QueryBoundary
            query={query}
            skeleton={
              <>
                <Skeleton width={64} height={26} />
                <ListSkeleton rowCount={7} />
              </>
            }
          >
            {() => (
              <Card>
                <EmptyState
                  icon={Layers}
                  ringIcons={[House, Umbrella, Wallet, CreditCard]}
                  title={t('snapshots.list.emptyTitle')}
                  message={t('snapshots.list.emptyMessage')}
                >
                  <Button
                    label={t('dashboard.empty.addSnapshot')}
                    onPress={openEditor}
                  />
                </EmptyState>
              </Card>
            )}
          </QueryBoundary>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
