import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../theme';

const WIDTH = 32;
const HEIGHT = 42;

/** A pin whose tip is the centre of its parent. */
export default function CenterPin() {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={WIDTH} height={HEIGHT} viewBox="0 0 32 42">
        <Path
          d="M16 41C9 31 2 24 2 15.5a14 14 0 0 1 28 0C30 24 23 31 16 41Z"
          fill={colors.dark}
          stroke={colors.card}
          strokeWidth={2}
        />
        <Circle cx={16} cy={15.5} r={5.5} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: HEIGHT,
    pointerEvents: 'none',
  },
});
