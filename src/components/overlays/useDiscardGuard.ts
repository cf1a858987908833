import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useDialogs } from './useDialogs';

/**
 * Asks before an edited screen is left, by button, gesture or Back.
 * Returns a function that disables the guard; call it after saving, before navigating away.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
