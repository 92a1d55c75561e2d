import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import type { Tone } from '../theme';
import Icon from './Icon';
import type { IconName } from './Icon';
import Text from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Badge({ label, tone = 'slate', icon }: BadgeProps) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="badge" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control + 2,
  },
});
