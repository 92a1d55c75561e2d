import { createContext, use, useCallback, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import { useOverlayPlacement } from './distressPlacement';

type ShowOverlay = <Result>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

interface OpenOverlay {
  key: number;
  content: ReactNode;
  dismiss: () => void;
}

const OverlayContext = createContext<ShowOverlay | null>(null);
const DismissOverlaysContext = createContext<() => void>(() => {});
let nextKey = 0;

/**
 * Shows full-screen content and resolves to what it passes to `close`. React Native's Modal is
 * not used anywhere, because its separate window would cover the distress button.
 */
export function useOverlay(): ShowOverlay {
  const showOverlay = use(OverlayContext);
  if (!showOverlay) throw new Error('useOverlay requires an OverlayHost');
  return showOverlay;
}

/** For a change of screen that the user did not make inside the overlay, such as a link. */
export function useDismissOverlays(): () => void {
  return use(DismissOverlaysContext);
}

function OverlayLayer({ content, dismiss }: Omit<OpenOverlay, 'key'>) {
  useBackButton(true, dismiss);
  useOverlayPlacement(true);
  return (
    <View onAccessibilityEscape={dismiss} style={StyleSheet.absoluteFill}>
      {content}
    </View>
  );
}

export default function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<OpenOverlay[]>([]);

  const showOverlay = useCallback<ShowOverlay>(
    (render) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        const key = nextKey++;
        const close: Parameters<typeof render>[0] = (result) => {
          setOverlays((all) => all.filter((overlay) => overlay.key !== key));
          resolve(result);
        };
        setOverlays((all) => [...all, { key, content: render(close), dismiss: () => close() }]);
      }),
    [],
  );

  const latestOverlays = useRef(overlays);
  latestOverlays.current = overlays;
  const dismissOverlays = useCallback(() => {
    latestOverlays.current.forEach(({ dismiss }) => dismiss());
  }, []);

  return (
    <OverlayContext value={showOverlay}>
      {/* If it could be flattened, each change of aria-hidden would re-parent the native screens. */}
      <View collapsable={false} aria-hidden={overlays.length > 0} style={styles.fill}>
        <DismissOverlaysContext value={dismissOverlays}>{children}</DismissOverlaysContext>
      </View>
      {overlays.map(({ key, ...overlay }) => (
        <OverlayLayer key={key} {...overlay} />
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
