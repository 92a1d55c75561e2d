import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import Icon from './Icon';

export const LOGO_SIZE = 68;

export default function Logo() {
  return (
    <View style={styles.tile}>
      <Icon name="horse-head" size={40} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.accent,
    transform: [{ rotate: '-6deg' }],
  },
});
