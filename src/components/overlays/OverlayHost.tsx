import { nanoid } from '@reduxjs/toolkit';
import {
  createContext,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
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

/** Whether a sheet or dialog is open above this component. */
export const IsBehindOverlayContext = createContext(false);

const ShowOverlayContext = createContext<ShowOverlay | null>(null);
const OverlayStateContext = createContext<OverlayState | null>(null);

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
      <View
        aria-hidden={topEntry !== undefined}
        collapsable={false}
        style={styles.content}
      >
        <IsBehindOverlayContext value={topEntry !== undefined}>
          {children}
        </IsBehindOverlayContext>
      </View>
      {entries.map(entry => (
        <View
          key={entry.id}
          aria-hidden={entry !== topEntry}
          collapsable={false}
          style={[styles.layer, entry.isClosing && styles.closingLayer]}
        >
          <OverlayStateContext
            value={{ ...entry, isTop: isFocused && entry === topEntry }}
          >
            <IsBehindOverlayContext value={entry !== topEntry}>
              {entry.element}
            </IsBehindOverlayContext>
          </OverlayStateContext>
        </View>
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

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // A closing overlay absorbs taps, so the second tap of a double tap reaches neither its button nor the screen.
  closingLayer: { pointerEvents: 'box-only' },
});
