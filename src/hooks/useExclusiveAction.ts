import { useRef, useState } from 'react';

interface ExclusiveAction {
  runAction(): Promise<void>;
  isRunning: boolean;
}

/** Ignores calls while the promise from the previous call is pending. */
export function useExclusiveAction(action: () => unknown): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the control, so state alone is not enough.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      const result = action();
      if (result instanceof Promise) {
        setIsRunning(true);
        await result;
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
