import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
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
  /** For a `trailing` with a label: in a narrow layout it moves under the row. */
  isTrailingWide?: boolean;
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
  isTrailingWide,
  children,
  onPress,
  hasDivider = true,
}: ListRowProps) {
  const isStacked = useIsNarrowLayout() && isTrailingWide;
  const mainStyle = [styles.main, !isStacked && styles.fill];
  const content = (
    <>
      {leading}
      <View style={styles.fill}>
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
    <View style={[!isStacked && styles.row, hasDivider && styles.divider]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {!!trailing && <View style={isStacked && styles.stackedTrailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  main: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  stackedTrailing: { alignSelf: 'flex-end', paddingBottom: spacing.md },
});
