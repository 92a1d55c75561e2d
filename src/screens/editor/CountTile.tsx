import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import type { IconName } from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';
import { formatCount } from '../../utils/format';

interface CountTileProps {
  icon: IconName;
  label: string;
  /** Undefined until it has loaded. */
  count: number | undefined;
  onPress: () => void;
}

export default function CountTile({ icon, label, count, onPress }: CountTileProps) {
  const formattedCount = count === undefined ? '–' : formatCount(count);
  return (
    <Touchable
      aria-label={`${label}, ${formattedCount}`}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Icon name={icon} size={22} color={colors.secondaryOnDark} />
      <Text variant="title" color={count ? colors.accent : colors.secondaryOnDark}>
        {formattedCount}
      </Text>
      <Text variant="label" color={colors.onDark} isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.gutter,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
});
