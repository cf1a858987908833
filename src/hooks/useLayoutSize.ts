import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of the view that receives `onLayout`; zero until its first layout. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is covered by another one can report a size of zero.
    if (width > 0) {
      setSize({ width, height });
    }
  }, []);
  return { ...size, onLayout };
}
