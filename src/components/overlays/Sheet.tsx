import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncer';
import { useBackButton } from '../../hooks/useBackButton';
import { durationsMs, radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Backdrop } from './Backdrop';
import { useOverlayState } from './OverlayHost';
import { useDialogs } from './useDialogs';
import { useSheetHeight } from './useSheetHeight';

export interface SheetProps {
  title: string;
  /** Replaces the visible title, which screen readers still announce. */
  header?: ReactNode;
  /** A dirty sheet asks before it is dismissed. */
  isDirty?: boolean;
  /** By default the sheet fits its `SheetBody`. A full-height sheet can hold a list instead. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** Lets `SheetBody` report the height that it needs. */
export const SheetContext = createContext<
  ((bodyHeight: number) => void) | null
>(null);

/** After its container is resized, the bottom sheet ignores a move to position 0, which leaves the footer off screen. */
const MIN_TOP_POSITION = 1;

const ANIMATION = {
  duration: durationsMs.medium,
  easing: Easing.out(Easing.cubic),
};

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function Sheet({
  title,
  header,
  isDirty = false,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { confirmDiscard } = useDialogs();
  const { isTop, isClosing, close } = useOverlayState();
  const sheetRef = useRef<BottomSheet>(null);

  const topInset = useSafeAreaInsets().top + spacing.xs;
  const maxHeight = useSafeAreaFrame().height - topInset - MIN_TOP_POSITION;
  const { height, contentRef, onHeaderLayout, setBodyHeight } =
    useSheetHeight();
  const snapPoint = isFullHeight ? maxHeight : Math.min(maxHeight, height);
  const snapPoints = useMemo(() => [snapPoint], [snapPoint]);

  async function dismissSheet(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      close();
    }
  }

  useBackButton(dismissSheet, isTop);
  useAnnouncement(title);
  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.forceClose();
    }
  }, [isClosing]);

  return (
    <>
      <Backdrop onPress={dismissSheet} />
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        topInset={topInset}
        enableDynamicSizing={false}
        enablePanDownToClose={!isDirty}
        // Do not add `enableBlurKeyboardOnGesture`: a keyboard that hides during a scroll is never followed by a restore.
        keyboardBlurBehavior="restore"
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={isClosing ? undefined : close}
      >
        <View
          ref={contentRef}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={styles.content}
        >
          <View onLayout={onHeaderLayout} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <View style={styles.title}>
                {header ?? (
                  <AppText role="heading" variant="section">
                    {title}
                  </AppText>
                )}
              </View>
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={dismissSheet}
              />
            </View>
          </View>
          <SheetContext value={setBodyHeight}>{children}</SheetContext>
        </View>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // Without `flexShrink`, Yoga keeps the height of the first, unconstrained layout as a minimum.
  content: { flex: 1, flexShrink: 1 },
  header: {
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
