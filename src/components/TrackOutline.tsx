import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../theme';
import type { Track } from '../utils/geo';
import { buildOutlinePath, OUTLINE_SIZE } from './outlinePath';

const STROKE_WIDTH = 2.5;

interface TrackOutlineProps {
  track: Track;
  size?: number;
  color?: string;
}

/** The shape of a track, north up. It needs no map tiles. */
function TrackOutline({ track, size = 56, color = colors.accentText }: TrackOutlineProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${OUTLINE_SIZE} ${OUTLINE_SIZE}`}>
      <Path
        d={buildOutlinePath(track)}
        fill="none"
        stroke={color}
        strokeWidth={(STROKE_WIDTH * OUTLINE_SIZE) / size}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export default memo(TrackOutline);
