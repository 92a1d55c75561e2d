import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsNarrowLayout } from './useIsNarrowLayout';

it.each([
  [360, 1, false],
  [360, 1.15, true],
  [320, 1, true],
  [430, 1.15, false],
])('at width %d and font scale %d returns %s', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });

  expect(renderHook(useIsNarrowLayout).result.current).toBe(expected);
});
