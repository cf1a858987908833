import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FieldFocus, ViewHandle } from './fieldFocus';

interface RowFocus {
  rowRef: RefObject<ViewHandle | null>;
  isFocused: boolean;
  setIsFocused(isFocused: boolean): void;
}

/** Keeps the view that receives `rowRef` on screen while `isFocused`. */
export function useRowFocus(fieldFocus: FieldFocus): RowFocus {
  const rowRef = useRef<ViewHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  useEffect(() => {
    if (isFocused) {
      const row = rowRef.current;
      fieldFocus.setFocusedRow(row);
      return () => fieldFocus.clearFocusedRow(row);
    }
  }, [fieldFocus, isFocused]);
  return { rowRef, isFocused, setIsFocused };
}
