import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes } from '../theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import type { IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** A white disc, for use over a photo or a map. */
  isFloating?: boolean;
  /** For use on horseback. */
  isLarge?: boolean;
  isDisabled?: boolean;
  color?: string;
  badgeCount?: number;
}

export default function IconButton({
  icon,
  label,
  onPress,
  isFloating,
  isLarge,
  isDisabled,
  color,
  badgeCount = 0,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating, isLarge && styles.large]}
    >
      <Icon name={icon} size={isFloating && !isLarge ? 22 : 24} color={color} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
  large: { width: sizes.largeTouchTarget, height: sizes.largeTouchTarget },
  badge: { position: 'absolute', top: 0, end: 0 },
});
