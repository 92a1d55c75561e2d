import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../theme';
import type { Tone } from '../theme';
import Icon from './Icon';
import type { IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export default function IconTile({ icon, tone = 'slate', size = 40 }: IconTileProps) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.thumbnail },
});
