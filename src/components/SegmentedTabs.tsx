import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import CountBadge from './CountBadge';
import Text from './Text';
import Touchable from './Touchable';

interface SegmentedTabsProps<Value> {
  tabs: { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs beneath a header. */
export default function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant="cardTitle"
              color={isSelected ? colors.heading : colors.secondary}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {tab.label}
            </Text>
            <CountBadge count={tab.badgeCount ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', backgroundColor: colors.card },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.divider,
  },
  selected: { borderBottomColor: colors.accent },
});
