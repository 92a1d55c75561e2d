import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import QueryScreen from '../../components/QueryScreen';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { translateErrorCode } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import type { ViewedTrip } from '../trips/pendingTrips';
import { usePublishedRouteId } from '../trips/usePublishedRouteId';
import { useTrip } from '../trips/useTrip';
import { MIN_ROUTE_DISTANCE_KM } from './routeCreation';
import RouteForm from './RouteForm';
import { useCreateRoute } from './useCreateRoute';

export default function PublishRouteScreen({ route, navigation }: RootScreenProps<'PublishRoute'>) {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const query = useTrip(tripId);
  const { routeId: newRouteId, createRoute } = useCreateRoute();
  const routeId = usePublishedRouteId(query.currentData);
  const title = t('routes.publish.title');

  const publishedNotice = routeId && routeId !== newRouteId && (
    <Notice
      title={t('routes.publish.alreadyPublished')}
      action={{
        label: t('routes.publish.openRoute'),
        onPress: () => navigation.navigate('RouteDetail', { routeId }),
      }}
    />
  );

  const renderForm = (trip: ViewedTrip) =>
    trip.distanceKm < MIN_ROUTE_DISTANCE_KM ? (
      <Screen title={title}>
        <ScrollContent>
          <EmptyState
            icon="resize-outline"
            title={t('routes.publish.tooShort')}
            message={translateErrorCode('route_too_short')}
            action={{ label: t('routes.publish.backToTrip'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    ) : (
      <RouteForm
        title={title}
        submitLabel={t('routes.publish.submit')}
        source={{
          ...trip,
          sentTripId: trip.operation?.endpoint === 'createTrip' ? undefined : tripId,
        }}
        notice={publishedNotice}
        defaultValues={{ title: trip.title, region: trip.region, visibility: 'public' }}
        onSubmit={(values) => createRoute({ ...values, tripId })}
      />
    );

  return (
    <QueryScreen query={query} title={title} skeleton="rows">
      {renderForm}
    </QueryScreen>
  );
}
