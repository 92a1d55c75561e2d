import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../theme';
import Icon from '../Icon';
import type { IconName } from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

interface MapLabelProps {
  text: string;
  icon?: IconName;
  isBusy?: boolean;
  /** Without it, touches pass through to the map. */
  onPress?: () => void;
}

/** A hint or an action in the top corner of a form's map. */
export default function MapLabel({ text, icon, isBusy, onPress }: MapLabelProps) {
  const pill = (
    <Row gap={spacing.xs} style={[styles.pill, onPress && styles.action]}>
      {isBusy && <ActivityIndicator size="small" color={colors.accentText} />}
      {icon && <Icon name={icon} size={16} />}
      <Text variant="label" maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </Row>
  );
  return onPress ? (
    <Touchable aria-label={text} onPress={onPress} style={styles.corner}>
      {pill}
    </Touchable>
  ) : (
    <View style={[styles.corner, styles.hint]}>{pill}</View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    start: spacing.sm,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  hint: { pointerEvents: 'none' },
  pill: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  action: { backgroundColor: colors.accent },
});
