import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetRouteMapQuery } from '../../api/generated/endpoints';
import type { RouteSummary } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import MapCard, { MAP_CARD_INSETS, MapStatus } from '../../components/MapCard';
import { useOverlay } from '../../components/overlays/OverlayHost';
import Sheet from '../../components/overlays/Sheet';
import { ISRAEL_BOUNDS } from '../../config/map';
import { useDevice } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { MapLine } from '../../services/map';
import { splitSegments } from '../../utils/geo';
import { buildClusterMarkers, getClusterCamera, snapBounds } from '../../utils/mapClusters';
import { useMapHazardMarkers } from '../hazards/hazardMarkers';
import RouteRow from './RouteRow';
import type { RouteSearch } from './RouteSearchControls';
import { useRoute } from './useRoute';

export default function RouteMapView({ search }: { search: RouteSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Map } = useDevice().views;
  const showOverlay = useOverlay();
  const [bounds, setBounds] = useState(ISRAEL_BOUNDS);
  const queryKey = JSON.stringify(search.query);
  const [selection, setSelection] = useState<{ routeId: string; queryKey: string }>();
  const selectedId = selection?.queryKey === queryKey ? selection.routeId : undefined;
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
    } else setSelection({ routeId: markerId, queryKey });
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

  const renderCardContent = () => {
    const clearSelection = () => setSelection(undefined);
    if (selectedRoute) {
      const closeButton = (
        <IconButton icon="close" label={t('common.actions.close')} onPress={clearSelection} />
      );
      return <RouteRow route={selectedRoute} hasDivider={false} trailing={closeButton} />;
    }
    if (selected.error) {
      const action = { label: t('common.actions.close'), onPress: clearSelection };
      return <MapStatus message={getErrorMessage(selected.error)} action={action} />;
    }
    if (error) {
      const action = { label: t('common.actions.retry'), onPress: refetch };
      return <MapStatus message={getErrorMessage(error)} action={action} />;
    }
    if (!data || selectedId) return <MapStatus isLoading message={t('common.loading')} />;
    const count = Math.max(data.totalCount, data.routes.length);
    const listAction = { label: t('routes.map.list'), onPress: () => showRouteList(data.routes) };
    return (
      <MapStatus
        message={count > 0 ? t('routes.map.count', { count }) : t('routes.map.none')}
        action={data.routes.length > 0 ? listAction : undefined}
      />
    );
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
        onViewportChange={(viewport) => setBounds(snapBounds(viewport.bounds))}
        style={StyleSheet.absoluteFill}
      />
      <MapCard>{renderCardContent()}</MapCard>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
