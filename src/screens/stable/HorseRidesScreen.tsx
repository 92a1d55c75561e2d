import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import List from '../../components/List';
import Screen from '../../components/Screen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RootScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/format';
import { mergeTrips } from '../trips/pendingTrips';
import TripCard from '../trips/TripCard';
import { useTripOperations } from '../trips/useTripOperations';
import { useHorse } from './useStable';

export default function HorseRidesScreen({ route, navigation }: RootScreenProps<'HorseRides'>) {
  const { t } = useTranslation();
  const { horseId } = route.params;
  const name = useHorse(horseId).currentData?.horse.name ?? '';
  const stored = usePagedQuery('listTrips', { horseId });
  const operations = useTripOperations();
  const trips = useMemo(
    () => mergeTrips(stored.items ?? [], operations).filter((trip) => trip.horseId === horseId),
    [horseId, operations, stored.items],
  );
  return (
    <Screen title={joinDetails(t('stable.rides.title'), name)}>
      <List
        source={{ ...stored, items: stored.items || trips.length > 0 ? trips : undefined }}
        renderItem={(trip) => <TripCard trip={trip} />}
        empty={{
          icon: 'rider',
          title: t('stable.rides.emptyTitle'),
          message: t('stable.rides.emptyMessage', { name }),
          action: {
            label: t('trips.recorder.title'),
            icon: 'play',
            onPress: () => navigation.navigate('Recorder'),
          },
        }}
      />
    </Screen>
  );
}
