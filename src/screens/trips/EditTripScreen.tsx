import { useTranslation } from 'react-i18next';

import FormScreen from '../../components/form/FormScreen';
import { useAppForm } from '../../components/form/useAppForm';
import { useToast } from '../../components/overlays/ToastHost';
import QueryScreen from '../../components/QueryScreen';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import type { ViewedTrip } from './pendingTrips';
import TripFields, { tripSchema } from './TripFields';
import { enqueueTripUpdate } from './tripWrites';
import { useTrip } from './useTrip';

function EditForm({ trip, onSaved }: { trip: ViewedTrip; onSaved: () => void }) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const toast = useToast();
  const form = useAppForm({
    schema: tripSchema,
    defaultValues: {
      title: trip.title,
      horseId: trip.horseId,
      visibility: trip.visibility,
      photoUrls: trip.photoUrls,
      participants: trip.participants,
    },
    onSubmit: async (values) => {
      await enqueueTripUpdate(outbox, trip, values);
      toast.show(t('common.saved'));
      onSaved();
    },
  });
  return (
    <FormScreen title={t('trips.form.editTitle')} form={form}>
      <TripFields control={form.control} />
    </FormScreen>
  );
}

export default function EditTripScreen({ route, navigation }: RootScreenProps<'EditTrip'>) {
  const { t } = useTranslation();
  const query = useTrip(route.params.tripId);
  return (
    <QueryScreen query={query} title={t('trips.form.editTitle')} skeleton="rows">
      {(trip) => <EditForm trip={trip} onSaved={navigation.goBack} />}
    </QueryScreen>
  );
}
