import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import Chip from '../Chip';
import Icon from '../Icon';
import type { IconName } from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoicesProps<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  selectedValues: readonly (Value | null | undefined)[];
  onPress: (value: Value) => void;
  allowsMultiple?: boolean;
  /** Lays the choices out as icon tiles, this many to a row, instead of as chips. */
  tileColumnCount?: number;
}

export default function Choices<Value extends string>({
  label,
  choices,
  selectedValues,
  onPress,
  allowsMultiple,
  tileColumnCount,
}: ChoicesProps<Value>) {
  const role = allowsMultiple ? 'checkbox' : 'radio';
  return (
    <View
      role={allowsMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, tileColumnCount ? styles.tiles : styles.chips]}
    >
      {choices.map(({ value, ...choice }) => {
        const isSelected = selectedValues.includes(value);
        if (!tileColumnCount) {
          return (
            <Chip
              key={value}
              {...choice}
              role={role}
              isSelected={isSelected}
              onPress={() => onPress(value)}
            />
          );
        }
        return (
          <View
            key={value}
            style={[styles.cell, { width: `${Math.floor(1000 / tileColumnCount) / 10}%` }]}
          >
            <Touchable
              role={role}
              aria-label={choice.label}
              aria-checked={isSelected}
              onPress={() => onPress(value)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              {choice.icon && <Icon name={choice.icon} size={24} />}
              <Text variant="badge" isCentered maxFontSizeMultiplier={1.2}>
                {choice.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { gap: spacing.sm },
  tiles: { margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accent },
});
