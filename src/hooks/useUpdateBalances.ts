import { useNavigation } from '@react-navigation/native';
import type { Snapshot } from '../domain/snapshot';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/sessionSlice';

/** Returns a function that opens the editor on `latestSnapshot` if that is dated today, and otherwise on a new one. */
export function useUpdateBalances(): (
  latestSnapshot: Pick<Snapshot, 'id' | 'date'>,
) => void {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  return ({ id, date }) =>
    navigation.navigate(
      'SnapshotEditor',
      date === today ? { snapshotId: id } : undefined,
    );
}
