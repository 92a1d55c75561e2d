import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: string;
  /** An IconTile, an Avatar or a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron. It lies outside the pressable area, so it may hold buttons. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  hasDivider?: boolean;
}

export default function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  children,
  onPress,
  hasDivider = true,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="cardTitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="metadata" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {onPress && trailing === undefined && (
        <Icon name="chevron-forward" size={18} color={colors.secondary} />
      )}
    </>
  );
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {!!trailing && <View>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  main: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
