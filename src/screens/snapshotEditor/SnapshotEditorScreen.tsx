import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';
import { ListSkeleton } from '../../components/ListSkeleton';
import { NavigationBar } from '../../components/NavigationBar';
import { LoadFailure } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import { createDraft, type DraftSource } from '../../domain/snapshotDraft';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { useGetDraftSourceQuery } from '../../store/snapshotsApi';
import { createDraftStore, DraftContext } from './draftStore';
import { SnapshotForm } from './SnapshotForm';

interface LoadedEditorProps {
  title: string;
  source: DraftSource;
}

function LoadedEditor({ title, source }: LoadedEditorProps): ReactElement {
  const { numberFormat } = useAppSelector(selectSettings);
  const [store] = useState(() =>
    createDraftStore(createDraft(source, numberFormat)),
  );
  return (
    <Provider store={store} context={DraftContext}>
      <SnapshotForm title={title} />
    </Provider>
  );
}

export function SnapshotEditorScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'SnapshotEditor'>): ReactElement {
  const { t } = useTranslation();
  const snapshotId = route.params?.snapshotId;
  const query = useGetDraftSourceQuery({ snapshotId });
  const title = t(snapshotId ? 'snapshots.edit' : 'snapshots.new');
  return (
    <Screen avoidsKeyboard>
      {query.data ? (
        <LoadedEditor title={title} source={query.data} />
      ) : (
        <>
          <NavigationBar title={title} dismissal="close" />
          <ScreenScrollView>
            {query.isError ? (
              <LoadFailure onRetry={query.refetch} />
            ) : (
              <>
                <ListSkeleton rowCount={1} />
                <Skeleton width={96} height={26} />
                <ListSkeleton rowCount={6} />
              </>
            )}
          </ScreenScrollView>
        </>
      )}
    </Screen>
  );
}
