import {
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type Ref,
} from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';

interface SheetHeight {
  height: number;
  /** The view that holds the header and the body. */
  contentRef: Ref<ComponentRef<typeof View>>;
  onHeaderLayout(event: LayoutChangeEvent): void;
  setBodyHeight(height: number): void;
}

/** The bottom sheet rejects a snap point of 0. */
const MIN_HEIGHT = 1;

/** The height that a sheet needs for its header and its body. */
export function useSheetHeight(): SheetHeight {
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const headerSize = useLayoutSize();
  const [bodyHeight, setBodyHeight] = useState<number | null>(null);
  const [initialHeight, setInitialHeight] = useState(0);

  // Layout events arrive after the sheet has begun to open, which would make it grow on its way up.
  useLayoutEffect(() => {
    contentRef.current?.measure((_x, _y, _width, height) =>
      setInitialHeight(height),
    );
  }, []);

  const height =
    bodyHeight === null ? initialHeight : headerSize.height + bodyHeight;
  return {
    height: Math.max(MIN_HEIGHT, Math.ceil(height)),
    contentRef,
    onHeaderLayout: headerSize.onLayout,
    setBodyHeight,
  };
}
