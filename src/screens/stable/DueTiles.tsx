import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { DueCareItem } from '../../api/generated/endpoints';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing, tones } from '../../theme';
import { formatDay } from '../../utils/dates';
import { getDueTone } from './dueDates';
import { CARE_ICONS, describeDue, getCareLabel } from './labels';

/** A tile opens the care form for its kind. */
export default function DueTiles({ items }: { items: DueCareItem[] }) {
  const navigation = useNavigation();
  const width = useIsNarrowLayout() ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {items.map((item) => {
        const { id, horseId, type, vaccine, nextDue } = item;
        const tone = getDueTone(nextDue);
        return (
          <View key={id} style={[styles.cell, { width }]}>
            <Card
              style={styles.tile}
              onPress={() => navigation.navigate('AddCare', { horseId, type, vaccine })}
            >
              <IconTile icon={CARE_ICONS[type]} tone={tone} size={34} />
              <Text variant="label" style={styles.label}>
                {getCareLabel(item)}
              </Text>
              <Text variant="badge" color={tones[tone].text}>
                {tone === 'green' ? formatDay(nextDue) : describeDue(nextDue)}
              </Text>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { flexGrow: 1, padding: 10 },
  label: { marginTop: spacing.sm },
});
