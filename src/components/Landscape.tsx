import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Region } from '../api/generated/endpoints';
import { colors, landscapes } from '../theme';
import { GLYPH_PATHS } from './glyphs';

const WIDTH = 400;
const HILL_COUNT = 4;
const RIDGE_LEVELS = [0.48, 0.62, 0.75, 0.88];
const RIDER_RIDGE_INDEX = 2;

interface LandscapeProps {
  region?: Region | null;
  /** The same seed draws the same hills. */
  seed?: string;
  /** Width over height of the drawing, which is cropped to fill the view. */
  aspectRatio?: number;
  hasRider?: boolean;
  /** The sun's distance from the left edge, as a part of the width; set by `seed` otherwise. */
  sunX?: number;
  style?: StyleProp<ViewStyle>;
}

/** A linear congruential generator of values in [0, 1). */
function createRandom(seed: string): () => number {
  let state = [...seed].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) >>> 0, 7);
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

function buildRidgePath(heights: number[], bottom: number): string {
  const step = WIDTH / HILL_COUNT;
  const curves = heights.slice(1).map((y, index) => {
    const middleX = (index + 0.5) * step;
    return `C${middleX},${heights[index]} ${middleX},${y} ${(index + 1) * step},${y}`;
  });
  return `M0,${heights[0]} ${curves.join(' ')} V${bottom} H0 Z`;
}

function Landscape({ region, seed = '', aspectRatio = 2, hasRider, sunX, style }: LandscapeProps) {
  const gradientId = `sky${useId().replace(/\W/g, '')}`;
  const { sky, ridges } = landscapes[region ?? 'center'];
  const height = WIDTH / aspectRatio;
  const random = createRandom(seed);
  const ridgeHeights = RIDGE_LEVELS.map((level, index) =>
    Array.from(
      { length: HILL_COUNT + 1 },
      () => height * (level + (random() - 0.5) * (0.18 - index * 0.035)),
    ),
  );
  const riderSize = height * 0.24;
  const riderGroundY = ridgeHeights[RIDER_RIDGE_INDEX]?.[HILL_COUNT / 2] ?? 0;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${height}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.6">
            <Stop offset="0" stopColor={sky[0]} />
            <Stop offset="1" stopColor={sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={height} fill={`url(#${gradientId})`} />
        <Circle
          cx={WIDTH * (sunX ?? 0.25 + random() * 0.5)}
          cy={height * 0.4}
          r={height * 0.125}
          fill={colors.accent}
        />
        {ridgeHeights.map((heights, index) => (
          <Path key={index} d={buildRidgePath(heights, height)} fill={ridges[index]} />
        ))}
        {hasRider && (
          <Path
            d={GLYPH_PATHS.rider}
            fill={ridges[3]}
            transform={`translate(${(WIDTH - riderSize) / 2} ${riderGroundY - riderSize * 0.86}) scale(${riderSize / 24})`}
          />
        )}
      </Svg>
    </View>
  );
}

export default memo(Landscape);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
