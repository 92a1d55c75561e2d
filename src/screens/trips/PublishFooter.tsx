import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Text from '../../components/Text';
import type { ViewedTrip } from './pendingTrips';

/** The server enforces the same minimum. */
const MIN_ROUTE_DISTANCE_M = 200;

export default function PublishFooter({ trip }: { trip: ViewedTrip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { publishedRouteId } = trip;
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

  const getObstacle = () => {
    if (trip.distanceKm < MIN_ROUTE_DISTANCE_M / 1000) {
      return t('trips.detail.tooShort', { minimum: MIN_ROUTE_DISTANCE_M });
    }
    // The server computes the preview of the public line.
    return trip.operation?.endpoint === 'createTrip' ? t('trips.detail.unsent') : null;
  };
  const obstacle = getObstacle();
  return (
    <>
      {obstacle && (
        <Text variant="metadata" isCentered>
          {obstacle}
        </Text>
      )}
      <Button
        icon="map-outline"
        label={t('trips.detail.publish')}
        isDisabled={obstacle !== null}
        onPress={() => navigation.navigate('PublishRoute', { tripId: trip.id })}
      />
    </>
  );
}
