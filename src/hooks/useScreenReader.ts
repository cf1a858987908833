import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Whether VoiceOver or TalkBack is on. */
export function useScreenReader(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    screenReader.isEnabled().then(setIsEnabled);
    return screenReader.subscribe(setIsEnabled);
  }, [screenReader]);
  return isEnabled;
}
