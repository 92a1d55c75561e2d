import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { spacing } from '../theme';

interface RowProps extends ViewProps {
  gap?: number;
  wraps?: boolean;
}

/** Lays its children out along the reading direction, centred vertically. */
export default function Row({ gap = spacing.sm, wraps, style, ...props }: RowProps) {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', gap, flexWrap: wraps ? 'wrap' : 'nowrap' },
        style,
      ]}
      {...props}
    />
  );
}
