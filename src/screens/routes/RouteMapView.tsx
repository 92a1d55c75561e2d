import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useGetRouteMapQuery } from '../../api/generated/endpoints';
import SearchMap from '../../components/SearchMap';
import { ISRAEL_BOUNDS } from '../../config/map';
import { useMapSelection } from '../../hooks/useMapSelection';
import type { MapLine } from '../../services/map';
import { splitSegments } from '../../utils/geo';
import { buildClusterMarkers, getClusterCamera } from '../../utils/mapClusters';
import { useMapHazardMarkers } from '../hazards/hazardMarkers';
import RouteRow from './RouteRow';
import type { RouteRowProps } from './RouteRow';
import type { RouteSearch } from './useRouteSearch';
import { useRoute } from './useRoute';

/** About 65 km. In a taller viewport, a route's line is a speck beside its marker. */
const MAX_LINE_VIEWPORT_DEGREES = 0.6;

export default function RouteMapView({ search }: { search: RouteSearch }) {
  const navigation = useNavigation();
  const selection = useMapSelection(search.query);
  const { bounds, selectedId } = selection;
  const selected = useRoute(selectedId);

  // `data`, not `currentData`: the markers stay while the next area loads.
  const { data, error, refetch } = useGetRouteMapQuery({ ...search.query, ...bounds });
  const allMatches = useGetRouteMapQuery({ ...search.query, ...ISRAEL_BOUNDS }).data;
  const camera = getClusterCamera(
    search.nearMe.position,
    allMatches?.clusters,
    allMatches?.routes.flatMap(({ geometry }) => geometry.coordinates),
  );

  const selectedRoute = selected.currentData ?? data?.routes.find(({ id }) => id === selectedId);
  const hazardMarkers = useMapHazardMarkers(bounds);
  const markers = useMemo(
    () => [...buildClusterMarkers('route', data?.clusters), ...hazardMarkers],
    [data, hazardMarkers],
  );
  const showsLines = bounds.north - bounds.south <= MAX_LINE_VIEWPORT_DEGREES;
  const lines = useMemo(() => {
    const routes = showsLines && data ? data.routes : [];
    const otherRoutes = routes.filter(({ id }) => id !== selectedRoute?.id);
    return [...otherRoutes, ...(selectedRoute ? [selectedRoute] : [])].map((route): MapLine => ({
      id: route.id,
      kind: selectedRoute && route !== selectedRoute ? 'guide' : 'track',
      segments: splitSegments(route),
    }));
  }, [data, selectedRoute, showsLines]);

  const handleMarkerPress = (markerId: string) => {
    if (hazardMarkers.some(({ id }) => id === markerId)) {
      navigation.navigate('HazardDetail', { reportId: markerId });
    } else selection.selectItem(markerId);
  };

  return (
    <SearchMap<RouteRowProps['route']>
      messageKey="routes.map"
      selection={selection}
      selected={{ item: selectedRoute, error: selected.error }}
      // A line can cross the area while its start, which `totalCount` counts, lies outside it.
      area={
        data && { items: data.routes, totalCount: Math.max(data.totalCount, data.routes.length) }
      }
      error={error}
      onRetry={refetch}
      renderRow={(route, rowProps) => <RouteRow route={route} {...rowProps} />}
      onOpenItem={(routeId) => navigation.navigate('RouteDetail', { routeId })}
      camera={camera}
      lines={lines}
      markers={markers}
      userPosition={search.nearMe.position}
      onMarkerPress={handleMarkerPress}
    />
  );
}
