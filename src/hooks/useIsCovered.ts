import { createContext, useContext } from 'react';

export const IsCoveredContext = createContext(false);

/** Whether the lock screen or the incompatible version screen is above this component. */
export function useIsCovered(): boolean {
  return useContext(IsCoveredContext);
}
