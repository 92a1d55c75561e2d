import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetRouteMapQuery } from '../../api/generated/endpoints';
import type { RouteMap, RouteSummary } from '../../api/generated/endpoints';
import MapCard, { MAP_CARD_INSETS } from '../../components/MapCard';
import { useOverlay } from '../../components/overlays/OverlayHost';
import Sheet from '../../components/overlays/Sheet';
import { ISRAEL_BOUNDS } from '../../config/map';
import { useMapSelection } from '../../hooks/useMapSelection';
import { useDevice } from '../../hooks/useRuntime';
import type { MapLine } from '../../services/map';
import { splitSegments } from '../../utils/geo';
import { buildClusterMarkers, getClusterCamera } from '../../utils/mapClusters';
import { useMapHazardMarkers } from '../hazards/hazardMarkers';
import RouteRow from './RouteRow';
import type { RouteSearch } from './useRouteSearch';
import { useRoute } from './useRoute';

export default function RouteMapView({ search }: { search: RouteSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Map } = useDevice().views;
  const showOverlay = useOverlay();
  const { bounds, selectedId, selectItem, clearSelection, handleViewportChange } = useMapSelection(
    search.query,
  );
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
  const lines = useMemo(() => {
    const otherRoutes = data?.routes.filter(({ id }) => id !== selectedRoute?.id) ?? [];
    return [...otherRoutes, ...(selectedRoute ? [selectedRoute] : [])].map((route): MapLine => ({
      id: route.id,
      kind: selectedRoute && route !== selectedRoute ? 'guide' : 'track',
      segments: splitSegments(route),
    }));
  }, [data, selectedRoute]);

  const handleMarkerPress = (markerId: string) => {
    if (hazardMarkers.some(({ id }) => id === markerId)) {
      navigation.navigate('HazardDetail', { reportId: markerId });
    } else selectItem(markerId);
  };

  // Routes that share a trailhead never separate on the map, so they are offered as a list too.
  const showRouteList = async (routes: RouteSummary[]) => {
    const routeId = await showOverlay<string>((close) => (
      <Sheet title={t('routes.map.listTitle')} onDismiss={close}>
        <View>
          {routes.map((route) => (
            <RouteRow key={route.id} route={route} onPress={() => close(route.id)} />
          ))}
        </View>
      </Sheet>
    ));
    if (routeId) navigation.navigate('RouteDetail', { routeId });
  };

  const renderRow =
    selectedRoute &&
    ((closeButton: ReactNode) => (
      <RouteRow route={selectedRoute} hasDivider={false} trailing={closeButton} />
    ));

  const summarizeArea = ({ totalCount, routes }: RouteMap) => {
    const count = Math.max(totalCount, routes.length);
    const listAction = { label: t('routes.map.list'), onPress: () => showRouteList(routes) };
    return {
      message: count > 0 ? t('routes.map.count', { count }) : t('routes.map.none'),
      action: routes.length > 0 ? listAction : undefined,
    };
  };

  return (
    <View style={styles.fill}>
      <Map
        clustersMarkers
        camera={camera}
        insets={MAP_CARD_INSETS}
        lines={lines}
        markers={markers}
        selectedMarkerId={selectedId}
        accessibilityLabel={t('routes.map.label')}
        onMarkerPress={handleMarkerPress}
        onViewportChange={handleViewportChange}
        style={StyleSheet.absoluteFill}
      />
      <MapCard
        selection={selectedId ? { renderRow, error: selected.error } : undefined}
        onClearSelection={clearSelection}
        summary={data && summarizeArea(data)}
        error={error}
        onRetry={refetch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
