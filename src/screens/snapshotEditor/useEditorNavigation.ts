import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import { useDiscardGuard } from '../../components/overlays/useDiscardGuard';
import type { Snapshot } from '../../domain/snapshot';
import { isDraftDirty } from '../../domain/snapshotDraft';
import { useServices } from '../../hooks/useServices';
import type { RootStackParamList } from '../../navigation/routes';
import { useDraftSelector, useDraftStore } from './draftStore';

interface EditorNavigation {
  /** Edits another snapshot instead, after asking about unsaved input. */
  openSnapshot(snapshotId: string): void;
  leaveAfterSave(snapshot: Snapshot): void;
  leaveAfterDelete(): void;
}

export function useEditorNavigation(): EditorNavigation {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const showSnackbar = useSnackbar();
  const store = useDraftStore();
  const disableDiscardGuard = useDiscardGuard(useDraftSelector(isDraftDirty));

  function leaveAfterSave({ id: snapshotId, date }: Snapshot): void {
    const message = t('snapshots.saved');
    disableDiscardGuard();
    haptics.trigger('success');
    if (navigation.getState().routes.at(-2)?.name === 'SnapshotDetail') {
      navigation.popTo('SnapshotDetail', { snapshotId });
      showSnackbar({ message });
      return;
    }
    const { referenceSnapshot } = store.getState();
    const hasPreviousSnapshot =
      referenceSnapshot !== null && referenceSnapshot.date < date;
    navigation.popTo('Tabs', { screen: 'Snapshots' });
    showSnackbar({
      message,
      action: hasPreviousSnapshot
        ? {
            label: t('snapshots.showChange'),
            onPress: () =>
              navigation.navigate('SnapshotDetail', { snapshotId }),
          }
        : undefined,
    });
  }

  function leaveAfterDelete(): void {
    disableDiscardGuard();
    navigation.popTo('Tabs', { screen: 'Snapshots' });
    showSnackbar({ message: t('snapshots.delete.done') });
  }

  return {
    openSnapshot: snapshotId =>
      navigation.replace('SnapshotEditor', { snapshotId }),
    leaveAfterSave,
    leaveAfterDelete,
  };
}
