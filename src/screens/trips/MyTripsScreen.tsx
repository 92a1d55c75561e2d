import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetTripTotalsQuery } from '../../api/generated/endpoints';
import type { TripTotals } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import StatisticsPanel from '../../components/StatisticsPanel';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { formatDuration, formatNumber } from '../../utils/format';
import { mergeTotals, mergeTrips } from './pendingTrips';
import TripCard from './TripCard';
import { useTripOperations } from './useTripOperations';

function TotalsPanel({ totals }: { totals: TripTotals }) {
  const { t } = useTranslation();
  const { tripCount, distanceKm, durationS, elevationM } = totals;
  return (
    <StatisticsPanel
      statistics={[
        {
          value: formatNumber(tripCount),
          label: t('trips.statistics.tripCount', { count: tripCount }),
        },
        {
          value: formatNumber(distanceKm, distanceKm < 1000 ? 1 : 0),
          label: t('trips.statistics.distance'),
        },
        { value: formatDuration(durationS), label: t('trips.statistics.hours') },
        { value: formatNumber(elevationM), label: t('trips.statistics.ascent') },
      ]}
    />
  );
}

export default function MyTripsScreen({ navigation }: RootScreenProps<'MyTrips'>) {
  const { t } = useTranslation();
  const { accountId } = useRuntime().session;
  const stored = usePagedQuery('listTrips', {});
  const totalsQuery = useGetTripTotalsQuery();
  const operations = useTripOperations();
  const trips = useMemo(
    () => mergeTrips(stored.items ?? [], operations),
    [operations, stored.items],
  );
  const totals =
    totalsQuery.currentData && stored.items && trips.length > 0
      ? mergeTotals(totalsQuery.currentData, stored.items, trips)
      : undefined;

  const refetch = () => Promise.all([stored.refetch(), totalsQuery.refetch()]);
  const renderHeader = () => {
    if (totals) return <TotalsPanel totals={totals} />;
    if (stored.items || !stored.error || trips.length === 0) return undefined;
    const action = { label: t('common.actions.retry'), onPress: refetch };
    return <Notice tone="slate" title={t('trips.list.partial')} action={action} />;
  };
  const recordAction = {
    label: t('trips.recorder.title'),
    onPress: () => navigation.navigate('Recorder'),
  };
  return (
    <Screen title={t('trips.list.title')} actions={<IconButton icon="add" {...recordAction} />}>
      <List
        source={{
          ...stored,
          items: stored.items || trips.length > 0 ? trips : undefined,
          refetch,
        }}
        header={renderHeader()}
        renderItem={(trip) => (
          <TripCard
            trip={trip}
            ownerName={trip.user?.id === accountId ? undefined : trip.user?.displayName}
          />
        )}
        empty={{
          icon: 'rider',
          title: t('trips.list.empty'),
          message: t('trips.list.emptyMessage'),
          action: { ...recordAction, icon: 'play' },
        }}
      />
    </Screen>
  );
}
