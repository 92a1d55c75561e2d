import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row toggles. The switch is drawn here so that it has the app's colours and mirrors. */
export default function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="cardTitle">{label}</Text>
        {!!hint && <Text variant="metadata">{hint}</Text>}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb}>{value && <Icon name="checkmark" size={16} />}</View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
