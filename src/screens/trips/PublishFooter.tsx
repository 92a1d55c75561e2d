import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Text from '../../components/Text';
import { MIN_ROUTE_DISTANCE_KM } from '../routes/routeCreation';
import type { ViewedTrip } from './pendingTrips';
import { usePublishedRouteId } from './usePublishedRouteId';

export default function PublishFooter({ trip }: { trip: ViewedTrip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publishedRouteId = usePublishedRouteId(trip);
  if (publishedRouteId) {
    return (
      <Button
        variant="outline"
        icon="map-outline"
        label={t('trips.detail.published')}
        onPress={() => navigation.navigate('RouteDetail', { routeId: publishedRouteId })}
      />
    );
  }

  const isTooShort = trip.distanceKm < MIN_ROUTE_DISTANCE_KM;
  return (
    <>
      {isTooShort && (
        <Text variant="metadata" isCentered>
          {t('trips.detail.tooShort', { minimum: MIN_ROUTE_DISTANCE_KM * 1000 })}
        </Text>
      )}
      <Button
        icon="map-outline"
        label={t('trips.detail.publish')}
        isDisabled={isTooShort}
        onPress={() => navigation.navigate('PublishRoute', { tripId: trip.id })}
      />
    </>
  );
}
