import { useNavigation } from '@react-navigation/native';
import type { NetWorth } from '../../domain/netWorth';

/** Returns a function that opens the editor on today's snapshot, or on a new one when today has none. */
export function useUpdateBalances(): (netWorth: NetWorth) => void {
  const navigation = useNavigation();
  return ({ pointType, snapshot }) =>
    navigation.navigate(
      'SnapshotEditor',
      pointType === 'snapshot' ? { snapshotId: snapshot.id } : undefined,
    );
}
