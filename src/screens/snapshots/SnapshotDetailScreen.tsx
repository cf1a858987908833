import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Layers from 'lucide-react-native/icons/layers';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ExclusionBanner } from '../../components/rates/ExclusionBanner';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import { BALANCE_KINDS } from '../../domain/snapshot';
import type { SnapshotDetail } from '../../domain/snapshotChange';
import type { RootStackParamList } from '../../navigation/routes';
import { useGetSnapshotDetailQuery } from '../../store/snapshotsApi';
import { spacing } from '../../styles/tokens';
import { BalanceSection } from './BalanceSection';
import { ChangeCard } from './ChangeCard';
import { DetailHeader } from './DetailHeader';

function DetailContent({
  snapshot,
}: {
  snapshot: SnapshotDetail;
}): ReactElement {
  const { date, note } = snapshot;
  return (
    <>
      <ExclusionBanner
        scope={{ snapshots: { startDate: date, endDate: date } }}
      />
      <ChangeCard snapshot={snapshot} />
      {note !== null && (
        <Card style={styles.note}>
          <Icon icon={StickyNote} color="textSecondary" />
          <AppText selectable style={styles.noteText}>
            {note}
          </AppText>
        </Card>
      )}
      {BALANCE_KINDS.map(kind => (
        <BalanceSection key={kind} kind={kind} snapshot={snapshot} />
      ))}
    </>
  );
}

export function SnapshotDetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'SnapshotDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetSnapshotDetailQuery(route.params.snapshotId);
  return (
    <Screen>
      <ScreenScrollView
        header={<DetailHeader snapshot={query.isError ? null : query.data} />}
      >
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <Card style={styles.changeSkeleton}>
                <Skeleton width="60%" height={18} />
                <Skeleton height={34} />
                <Skeleton height={34} />
                <Skeleton height={34} />
              </Card>
              <ListSkeleton rowCount={5} />
            </>
          }
        >
          {snapshot =>
            snapshot ? (
              <DetailContent snapshot={snapshot} />
            ) : (
              <Card>
                <EmptyState
                  icon={Layers}
                  title={t('snapshots.delete.done')}
                  message={t('common.errors.notFound')}
                >
                  <Button
                    label={t('common.close')}
                    onPress={navigation.goBack}
                  />
                </EmptyState>
              </Card>
            )
          }
        </QueryBoundary>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  changeSkeleton: { gap: spacing.md },
  note: { flexDirection: 'row', gap: spacing.sm },
  noteText: { flex: 1 },
});
