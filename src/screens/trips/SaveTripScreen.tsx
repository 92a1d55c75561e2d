import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FormScreen from '../../components/form/FormScreen';
import { useAppForm } from '../../components/form/useAppForm';
import { useToast } from '../../components/overlays/ToastHost';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import StatisticsPanel from '../../components/StatisticsPanel';
import TrackMap from '../../components/TrackMap';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import UnsentEndNotice from '../companion/UnsentEndNotice';
import { measureTrip } from './pendingTrips';
import { getTripStatistics } from './statistics';
import StorageNotice from './StorageNotice';
import TripFields, { tripSchema } from './TripFields';
import { buildRecordedTrip, enqueueTripCreation, getDefaultTitle } from './tripWrites';
import type { RecordedTrip } from './tripWrites';
import { getRideDraftKey, useRideActions } from './useRideActions';

interface SaveFormProps {
  trip: RecordedTrip;
  onSaved: () => void;
  children: ReactNode;
}

function SaveForm({ trip, onSaved, children }: SaveFormProps) {
  const { t } = useTranslation();
  const { outbox, recorder } = useRuntime();
  const toast = useToast();
  const measurements = useMemo(() => measureTrip(trip), [trip]);
  const defaultTitle = getDefaultTitle(trip.startedAt);
  const form = useAppForm({
    schema: tripSchema,
    defaultValues: {
      title: defaultTitle,
      horseId: null,
      visibility: 'private',
      photoUrls: [],
      participants: [],
    },
    draftKey: getRideDraftKey(trip.id),
    onSubmit: async (values) => {
      // In this order, so that a kill or a full disk leaves the ride in at least one of the two.
      await enqueueTripCreation(outbox, { ...trip, ...values });
      await recorder.clearRide();
      toast.show(t('trips.form.saved'));
      onSaved();
    },
  });
  return (
    <FormScreen title={t('trips.form.saveTitle')} form={form}>
      <UnsentEndNotice />
      <StorageNotice />
      <View style={styles.summary}>
        <TrackMap track={trip} title={defaultTitle} style={styles.map} />
        <StatisticsPanel statistics={getTripStatistics({ ...trip, ...measurements })} />
      </View>
      <TripFields control={form.control} />
      {children}
    </FormScreen>
  );
}

export default function SaveTripScreen({ navigation }: RootScreenProps<'SaveTrip'>) {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const { resumeRide, discardRide } = useRideActions();
  // Not a subscription: saving clears the ride while this screen is still visible.
  const [ride, setRide] = useState(recorder.getState().ride);
  const trip = useMemo(
    () => ride && buildRecordedTrip(ride, recorder.getSegments()),
    [recorder, ride],
  );

  // A screen opened above this one can resume, extend or save the ride.
  useFocusEffect(
    useCallback(() => {
      const currentRide = recorder.getState().ride;
      if (currentRide?.status === 'stopped') setRide(currentRide);
      else navigation.goBack();
    }, [navigation, recorder]),
  );

  const handleResume = async () => {
    await resumeRide();
    navigation.replace('Recorder');
  };
  const handleDiscard = async () => {
    if (await discardRide()) navigation.goBack();
  };
  const rideActions = (
    <View>
      <Button
        variant={trip ? 'outline' : 'primary'}
        icon="play"
        label={t('trips.form.resume')}
        onPress={handleResume}
      />
      <Button variant="dangerLink" label={t('trips.discard.action')} onPress={handleDiscard} />
    </View>
  );

  if (!trip) {
    return (
      <Screen title={t('trips.form.saveTitle')} footer={rideActions}>
        <ScrollContent>
          <UnsentEndNotice />
          <EmptyState
            icon="horse"
            title={t('trips.form.noMovement')}
            message={t('trips.form.noMovementMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <SaveForm
      key={trip.id}
      trip={trip}
      onSaved={() => navigation.replace('TripDetail', { tripId: trip.id })}
    >
      {rideActions}
    </SaveForm>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  map: { height: 160 },
});
