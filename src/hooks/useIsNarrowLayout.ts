import { useWindowDimensions } from 'react-native';

/** Below this width at the default text size, texts that stand side by side break mid-word. */
const MIN_WIDTH = 340;

/** Whether the window is narrow for the system's text size. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH;
}
