import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Photo from '../../components/Photo';
import { colors, radii } from '../../theme';

export default function HorsePhoto({ url, size }: { url: string | null; size: number }) {
  return (
    <Photo
      url={url}
      fallback={<Icon name="horse-head" size={size * 0.55} color={colors.accentText} />}
      style={[styles.photo, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.thumbnail },
});
