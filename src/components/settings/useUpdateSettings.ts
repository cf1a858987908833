import type { Settings } from '../../domain/settings';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import { useFailureSnackbar } from '../overlays/useFailureSnackbar';

/** Returns a function that saves `changes`, shows a failure, and resolves with whether it succeeded. */
export function useUpdateSettings(): (
  changes: Partial<Settings>,
) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const reportFailure = useFailureSnackbar();
  return changes => reportFailure(dispatch(updateSettings(changes)));
}
