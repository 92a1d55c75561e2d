import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import Icon from './Icon';
import type { IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
}

export default function Chip({ label, onPress, isSelected, icon, role = 'button' }: ChipProps) {
  // Tells a multiple choice from a single one, and marks it by more than colour.
  const shownIcon = role === 'checkbox' && isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': !!isSelected })}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} />}
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
