import { nanoid } from '@reduxjs/toolkit';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { durationsMs } from '../../styles/tokens';

/** Shows a sheet or dialog. Resolves with the value passed to `close`, or `undefined` when it is dismissed. */
export type ShowOverlay = <Result = void>(
  render: (close: (result?: Result) => void) => ReactElement,
) => Promise<Result | undefined>;

export interface OverlayState {
  /** Whether this is the top overlay of the focused screen. */
  isTop: boolean;
  /** True during the exit animation, after which the overlay is unmounted. */
  isClosing: boolean;
  close(): void;
}

interface OverlayEntry extends Omit<OverlayState, 'isTop'> {
  id: string;
  element: ReactElement;
}

export interface OverlayHostProps {
  isFocused?: boolean;
  children: ReactNode;
}

interface LayerProps extends Pick<ViewProps, 'style' | 'children'> {
  isBehindOverlay: boolean;
}

interface OverlayLayerProps extends Omit<LayerProps, 'style'> {
  isClosing: boolean;
}

const IsBehindOverlayContext = createContext(false);
const ShowOverlayContext = createContext<ShowOverlay | null>(null);
const OverlayStateContext = createContext<OverlayState | null>(null);

function Layer({ isBehindOverlay, style, children }: LayerProps): ReactElement {
  return (
    <View
      aria-hidden={isBehindOverlay}
      collapsable={false}
      // A tap that lands while the overlay is still rendering would open it a second time.
      onStartShouldSetResponderCapture={() => isBehindOverlay}
      style={style}
    >
      <IsBehindOverlayContext value={isBehindOverlay}>
        {children}
      </IsBehindOverlayContext>
    </View>
  );
}

/** Absorbs taps while it animates, so that the second tap of a double tap reaches no backdrop, button or screen. */
function OverlayLayer({
  isClosing,
  ...layerProps
}: OverlayLayerProps): ReactElement {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), durationsMs.medium);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Layer
      {...layerProps}
      style={[
        styles.overlay,
        (isOpening || isClosing) && styles.animatingOverlay,
      ]}
    />
  );
}

/**
 * Stacks sheets and dialogs over one screen. They are ordinary views, not native modals, so the lock covers them,
 * and a screen opened from a sheet returns to that sheet with its input intact.
 */
export function OverlayHost({
  isFocused = true,
  children,
}: OverlayHostProps): ReactElement {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);

  const showOverlay = useCallback<ShowOverlay>(
    render =>
      new Promise(resolve => {
        const id = nanoid();
        const close: Parameters<typeof render>[0] = result => {
          Keyboard.dismiss();
          setEntries(current =>
            current.map(entry =>
              entry.id === id ? { ...entry, isClosing: true } : entry,
            ),
          );
          setTimeout(
            () =>
              setEntries(current => current.filter(entry => entry.id !== id)),
            durationsMs.medium,
          );
          resolve(result);
        };
        const element = render(close);
        Keyboard.dismiss();
        setEntries(current => [
          ...current,
          { id, element, isClosing: false, close: () => close() },
        ]);
      }),
    [],
  );

  const topEntry = entries.filter(entry => !entry.isClosing).at(-1);
  return (
    <ShowOverlayContext value={showOverlay}>
      <Layer isBehindOverlay={topEntry !== undefined} style={styles.content}>
        {children}
      </Layer>
      {entries.map(entry => (
        <OverlayLayer
          key={entry.id}
          isBehindOverlay={entry !== topEntry}
          isClosing={entry.isClosing}
        >
          <OverlayStateContext
            value={{ ...entry, isTop: isFocused && entry === topEntry }}
          >
            {entry.element}
          </OverlayStateContext>
        </OverlayLayer>
      ))}
    </ShowOverlayContext>
  );
}

export function useShowOverlay(): ShowOverlay {
  return useRequiredContext(ShowOverlayContext, 'OverlayHost');
}

export function useOverlayState(): OverlayState {
  return useRequiredContext(OverlayStateContext, 'an overlay');
}

/** Whether a sheet or dialog is open above this component. */
export function useIsBehindOverlay(): boolean {
  return useContext(IsBehindOverlayContext);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  animatingOverlay: { pointerEvents: 'box-only' },
});
