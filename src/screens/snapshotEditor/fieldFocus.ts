import { createRef, type ComponentRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import type { TextInputHandle } from '../../components/AppTextInput';
import { spacing } from '../../styles/tokens';

export type ViewHandle = ComponentRef<typeof View>;

/** Moves the focus between amounts, and keeps the focused row between the navigation bar and the footer. */
export interface FieldFocus {
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  /** The view at the top of the scrolling content, which contains every row. */
  contentRef: RefObject<ViewHandle | null>;
  handleScroll(offsetY: number): void;
  handleViewportLayout(event: LayoutChangeEvent): void;
  registerInput(holdingId: string, input: TextInputHandle | null): void;
  /** Focuses an amount now, or as soon as its input is registered. */
  focusAmount(holdingId: string): void;
  isFocusPending(holdingId: string): boolean;
  setFocusedRow(row: ViewHandle | null): void;
  clearFocusedRow(row: ViewHandle | null): void;
  scrollToFocusedRow(): void;
  scrollToTop(): void;
}

/** The offset nearest to the current one that shows the whole row, or its top when it does not fit. */
export function getScrollOffset(
  row: { top: number; height: number },
  viewport: { offset: number; height: number },
): number {
  const minOffset = row.top + row.height + spacing.xxl - viewport.height;
  return Math.max(0, Math.min(row.top, Math.max(minOffset, viewport.offset)));
}

/** The amount of `initialHoldingId` takes the focus when its input mounts. */
export function createFieldFocus(initialHoldingId: string | null): FieldFocus {
  const scrollViewRef = createRef<ComponentRef<typeof ScrollView>>();
  const contentRef = createRef<ViewHandle>();
  const inputs = new Map<string, TextInputHandle | null>();
  const viewport = { offset: 0, height: 0 };
  let pendingHoldingId = initialHoldingId;
  let focusedRow: ViewHandle | null = null;

  function scrollToFocusedRow(): void {
    if (contentRef.current && viewport.height > 0) {
      focusedRow?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) =>
          scrollViewRef.current?.scrollTo({
            y: getScrollOffset({ top, height }, viewport),
          }),
      );
    }
  }

  function focusAmount(holdingId: string): void {
    const input = inputs.get(holdingId);
    pendingHoldingId = input ? null : holdingId;
    // An input that has the focus fires no focus event, but may have been scrolled out of view.
    if (input?.isFocused()) {
      scrollToFocusedRow();
    }
    input?.focus();
  }

  return {
    scrollViewRef,
    contentRef,
    focusAmount,
    scrollToFocusedRow,
    isFocusPending: holdingId => holdingId === pendingHoldingId,
    handleScroll(offsetY) {
      viewport.offset = offsetY;
    },
    handleViewportLayout(event) {
      viewport.height = event.nativeEvent.layout.height;
      scrollToFocusedRow();
    },
    registerInput(holdingId, input) {
      inputs.set(holdingId, input);
      if (holdingId === pendingHoldingId) {
        focusAmount(holdingId);
      }
    },
    setFocusedRow(row) {
      focusedRow = row;
      scrollToFocusedRow();
    },
    clearFocusedRow(row) {
      if (focusedRow === row) {
        focusedRow = null;
      }
    },
    scrollToTop() {
      scrollViewRef.current?.scrollTo({ y: 0 });
    },
  };
}
