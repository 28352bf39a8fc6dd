import { nanoid } from 'nanoid';
import { createContext, Fragment, use, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useToast } from './Toast';

/** Removes the overlay and resolves its promise. Without `result`, the user dismissed it. */
export type CloseOverlay<Result> = (result?: Result) => void;

interface Overlays {
  /** Shows a sheet or dialog above the whole app, and resolves when it closes. */
  openOverlay: <Result = never>(
    render: (close: CloseOverlay<Result>) => ReactNode,
  ) => Promise<Result | undefined>;
  dismissOverlays: () => void;
}

interface OverlayEntry {
  key: string;
  element: ReactNode;
  dismiss: () => void;
}

const OverlayContext = createContext<Overlays | null>(null);
const HasOverlayContext = createContext(false);

export function useHasOverlay(): boolean {
  return use(HasOverlayContext);
}

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays requires an OverlayHost');
  return overlays;
}

/**
 * Overlays are views in the app's own tree. With `Modal`, iOS refuses to present a picker or share
 * sheet while the modal that offered it is still closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const showToast = useToast();
  const [store] = useState(() => createStore<{ entries: OverlayEntry[] }>(() => ({ entries: [] })));
  const { entries } = useStore(store);

  const overlays = useMemo((): Overlays => {
    function openOverlay<Result>(
      render: (close: CloseOverlay<Result>) => ReactNode,
    ): Promise<Result | undefined> {
      Keyboard.dismiss();
      showToast(null);
      return new Promise((resolve) => {
        const key = nanoid();
        function close(result?: Result): void {
          store.setState((state) => ({
            entries: state.entries.filter((entry) => entry.key !== key),
          }));
          resolve(result);
        }
        const entry = { key, element: render(close), dismiss: close };
        store.setState((state) => ({ entries: [...state.entries, entry] }));
      });
    }
    return {
      openOverlay,
      dismissOverlays: () => store.getState().entries.forEach((entry) => entry.dismiss()),
    };
  }, [showToast, store]);

  return (
    <OverlayContext value={overlays}>
      <View collapsable={false} aria-hidden={entries.length > 0} style={styles.content}>
        <HasOverlayContext value={entries.length > 0}>{children}</HasOverlayContext>
      </View>
      {entries.map(({ key, element }) => (
        <Fragment key={key}>{element}</Fragment>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
