import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../theme';
import { formatCount } from '../utils/format';
import Text from './Text';

/** An unread count; nothing for zero. */
export default function CountBadge({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="badge" color={colors.onDark} maxFontSizeMultiplier={1.2} isCentered>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: tones.red.text,
  },
});
