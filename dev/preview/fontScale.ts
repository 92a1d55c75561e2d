import { Dimensions } from 'react-native';

let currentFontScale = 1;

// react-native-web always reports 1, and `Dimensions.set` throws in a browser. This listener is
// registered before the app's, which therefore receive the amended event.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentFontScale;
});

/** Sets `useWindowDimensions().fontScale`. `scaleText` resizes the text itself. */
export function reportFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
