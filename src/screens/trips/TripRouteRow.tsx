import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isGone } from '../../api/errors';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { getRouteTitle } from '../routes/routeLabels';
import { useRoute } from '../routes/useRoute';

/** The route that a trip followed. Renders nothing once the viewer cannot open that route. */
export default function TripRouteRow({ routeId }: { routeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: route, error } = useRoute(routeId);
  if (isGone(error)) return null;
  const label = t('trips.detail.route');
  return (
    <ListRow
      title={route ? getRouteTitle(route) : label}
      subtitle={route && label}
      leading={<IconTile icon="map-outline" tone="amber" />}
      hasDivider={false}
      onPress={() => navigation.navigate('RouteDetail', { routeId })}
    />
  );
}
