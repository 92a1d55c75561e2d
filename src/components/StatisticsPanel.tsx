import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import Text from './Text';

export interface Statistic {
  value: string;
  label: string;
}

export default function StatisticsPanel({ statistics }: { statistics: Statistic[] }) {
  return (
    <View style={styles.panel}>
      {statistics.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={[styles.cell, index > 0 && styles.divided]}
        >
          <Text
            variant="title"
            color={colors.accent}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {value}
          </Text>
          <Text
            variant="metadata"
            color={colors.secondaryOnDark}
            isCentered
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  cell: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  divided: { borderStartWidth: 1, borderStartColor: colors.body },
});
