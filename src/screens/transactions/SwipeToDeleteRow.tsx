import Trash from 'lucide-react-native/icons/trash';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { areRowPropsEqual } from '../../components/areRowPropsEqual';
import { Icon } from '../../components/Icon';
import { TransactionRow } from '../../components/TransactionRow';
import type { Transaction } from '../../domain/transaction';
import { spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface SwipeToDeleteRowProps {
  transaction: Transaction;
  showsDate: boolean;
  onOpen(transaction: Transaction): void;
  /** Resolves with whether the transaction was deleted. */
  onDelete(transaction: Transaction): Promise<boolean>;
}

interface DeleteBackgroundProps {
  progress: SharedValue<number>;
}

const DELETE_THRESHOLD = 120;

function DeleteBackground({ progress }: DeleteBackgroundProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  // At rest its color would show through the anti-aliased corners of the card.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden style={[styles.background, visibilityStyle]}>
      <Icon icon={Trash} color="onNegative" />
      <AppText weight="semiBold" color="onNegative">
        {t('common.delete')}
      </AppText>
    </Animated.View>
  );
}

function renderDeleteBackground(progress: SharedValue<number>): ReactElement {
  return <DeleteBackground progress={progress} />;
}

export const SwipeToDeleteRow = memo(function SwipeToDeleteRowView({
  transaction,
  showsDate,
  onOpen,
  onDelete,
}: SwipeToDeleteRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const wasSwipedOpenRef = useRef(false);

  // The list recycles a deleted row, still swiped open, for another transaction.
  useLayoutEffect(() => {
    if (wasSwipedOpenRef.current) {
      swipeableRef.current?.reset();
      // `reset` leaves the open row's tap gesture enabled, which would cancel every press.
      swipeableRef.current?.close();
    }
    wasSwipedOpenRef.current = false;
    isSwipingRef.current = false;
  }, [transaction.id]);

  // The row moves with the pointer, so the release of a swipe can also arrive as a press.
  function openRow(): void {
    if (!isSwipingRef.current) {
      onOpen(transaction);
    }
    isSwipingRef.current = false;
  }

  async function deleteRow(): Promise<void> {
    if (!(await onDelete(transaction))) {
      swipeableRef.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteBackground}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipingRef.current = false;
      }}
      onSwipeableWillOpen={() => {
        wasSwipedOpenRef.current = true;
        deleteRow();
      }}
      childrenContainerStyle={styles.row}
    >
      <TransactionRow
        transaction={transaction}
        showsDate={showsDate}
        onPress={openRow}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && deleteRow()
        }
      />
    </Swipeable>
  );
}, areRowPropsEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.md, backgroundColor: colors.surface },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.negative,
  },
}));
