import { useWindowDimensions } from 'react-native';

/** Below this width at the default text size, "Deworming" does not fit a third of the window. */
const MIN_WIDTH = 340;

/** Whether the window is narrow for the system's text size. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH;
}
