import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDirection } from '../hooks/useDirection';
import { colors } from '../theme';
import { GLYPH_PATHS } from './glyphs';

type GlyphName = keyof typeof GLYPH_PATHS;
export type IconName = IoniconsIconName | GlyphName;

const DIRECTIONAL_NAME = /^(arrow|chevron)-(back|forward)|^send|^log-(in|out)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

function isGlyphName(name: IconName): name is GlyphName {
  return name in GLYPH_PATHS;
}

/** Decorative: the control around it carries the label. Arrows are mirrored in Hebrew. */
export default function Icon({ name, size = 22, color = colors.heading }: IconProps) {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_NAME.test(name);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      {isGlyphName(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={GLYPH_PATHS[name]} fill={color} />
        </Svg>
      ) : (
        <Ionicons name={name} size={size} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
