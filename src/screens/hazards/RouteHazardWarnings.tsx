import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteHazard } from '../../api/generated/endpoints';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Metadata from '../../components/Metadata';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useRouteHazards } from '../../savedRoutes/useSavedRoutes';
import { colors, radii, spacing, tones } from '../../theme';
import { formatDistance, joinDetails } from '../../utils/format';
import { CATEGORY_ICONS, describeLastSighting } from './presentation';

/** A smaller offset is within the error of GPS. */
const MIN_SHOWN_OFFSET_M = 30;

export default function RouteHazardWarnings({ routeId }: { routeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hazards, isError } = useRouteHazards(routeId);
  // Silence would read as "no hazards".
  if (!hazards && isError) {
    return <Metadata icon="warning-outline" label={t('hazards.route.unchecked')} />;
  }
  if (!hazards?.length) return null;

  const describePosition = ({ distanceAlongKm, distanceFromRouteM }: RouteHazard) =>
    joinDetails(
      t('hazards.route.along', { distance: formatDistance(distanceAlongKm) }),
      distanceFromRouteM >= MIN_SHOWN_OFFSET_M &&
        t('hazards.route.beside', { distance: formatDistance(distanceFromRouteM / 1000) }),
    );

  return (
    <View style={styles.card}>
      <Row style={styles.heading}>
        <Icon name="warning" size={20} color={tones.amber.text} />
        <Text variant="cardTitle" role="heading" style={styles.title}>
          {t('hazards.route.title', { count: hazards.length })}
        </Text>
      </Row>
      <View style={styles.rows}>
        {hazards.map((hazard, index) => (
          <ListRow
            key={hazard.id}
            leading={<IconTile icon={CATEGORY_ICONS[hazard.category]} tone="amber" />}
            title={t(`hazards.categories.${hazard.category}`)}
            subtitle={describePosition(hazard)}
            hasDivider={index < hazards.length - 1}
            onPress={() => navigation.navigate('HazardDetail', { reportId: hazard.id })}
          >
            <Text variant="metadata">{describeLastSighting(hazard)}</Text>
          </ListRow>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  heading: { padding: spacing.md, backgroundColor: colors.accentTintStrong },
  title: { flex: 1 },
  rows: { paddingHorizontal: spacing.md },
});
