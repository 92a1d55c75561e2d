import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HorseDetail, Stable } from '../../api/generated/endpoints';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import StatisticsPanel from '../../components/StatisticsPanel';
import Text from '../../components/Text';
import { formatDay } from '../../utils/dates';
import { formatDistance, formatNumber, joinDetails } from '../../utils/format';
import { useTripOperations } from '../trips/useTripOperations';
import EntityPendingBadge from './EntityPendingBadge';
import { mergeHorseRides } from './horseRides';

export default function RidesSection({ stable, horse }: { stable: Stable; horse: HorseDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const operations = useTripOperations();
  const { rides, rideCount, distanceKm } = useMemo(
    () => mergeHorseRides(horse, stable.recentRides, operations),
    [horse, operations, stable.recentRides],
  );

  if (rideCount === 0) {
    return (
      <Section title={t('stable.rides.title')}>
        <Text>{t('stable.rides.emptyMessage', { name: horse.name })}</Text>
      </Section>
    );
  }
  const action = {
    label: t('stable.rides.all'),
    onPress: () => navigation.navigate('HorseRides', { horseId: horse.id }),
  };
  return (
    <Section title={t('stable.rides.title')} action={action}>
      <StatisticsPanel
        statistics={[
          {
            value: formatNumber(rideCount),
            label: t('trips.statistics.tripCount', { count: rideCount }),
          },
          { value: formatNumber(distanceKm, 1), label: t('trips.statistics.distance') },
        ]}
      />
      <View>
        {rides.map((ride, index) => (
          <ListRow
            key={ride.id}
            title={ride.title}
            subtitle={joinDetails(formatDay(ride.startedAt), formatDistance(ride.distanceKm))}
            leading={<IconTile icon="rider" tone="amber" />}
            hasDivider={index < rides.length - 1}
            onPress={() => navigation.navigate('TripDetail', { tripId: ride.id })}
          >
            <EntityPendingBadge entityId={ride.id} />
          </ListRow>
        ))}
      </View>
    </Section>
  );
}
