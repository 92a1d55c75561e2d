import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../theme';
import type { Tone } from '../theme';
import Icon from './Icon';
import type { IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline banner: a warning, a refusal or a fact that needs attention. */
export default function Notice({
  title,
  message,
  tone = 'amber',
  icon = 'information-circle-outline',
  action,
}: NoticeProps) {
  const { text, tint } = tones[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint, borderStartColor: text }]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        {!!message && (
          <Text variant="metadata" color={colors.body}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="cardTitle" color={text}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderStartWidth: 4,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
});
