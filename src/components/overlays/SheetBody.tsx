import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { spacing } from '../../styles/tokens';
import { Footer } from '../Footer';
import { SheetContext } from './Sheet';

export interface SheetBodyProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<BottomSheetScrollViewMethods>;
  children: ReactNode;
}

/** The scrolling content of a `Sheet`, which takes its height from it. */
export function SheetBody({
  header,
  footer,
  contentStyle,
  scrollViewRef,
  children,
}: SheetBodyProps): ReactElement {
  const setBodyHeight = useRequiredContext(SheetContext, 'Sheet');
  const headerSize = useLayoutSize();
  const contentSize = useLayoutSize();
  const footerSize = useLayoutSize();

  useEffect(() => {
    if (contentSize.height > 0) {
      setBodyHeight(headerSize.height + contentSize.height + footerSize.height);
    }
  }, [headerSize.height, contentSize.height, footerSize.height, setBodyHeight]);

  return (
    <>
      {header ? (
        <View onLayout={headerSize.onLayout} style={styles.header}>
          {header}
        </View>
      ) : null}
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View
          onLayout={contentSize.onLayout}
          style={[styles.content, contentStyle]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      <Footer onLayout={footerSize.onLayout}>{footer}</Footer>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  // Android clears the focus inside a view that shrinks to a height of 0.
  scrollView: { minHeight: 1 },
  content: {
    gap: spacing.md,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.gutter,
  },
});
