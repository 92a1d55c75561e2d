import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetBusinessMapQuery } from '../../api/generated/endpoints';
import type { BusinessMap, BusinessSummary } from '../../api/generated/endpoints';
import MapCard, { MAP_CARD_INSETS } from '../../components/MapCard';
import { useOverlay } from '../../components/overlays/OverlayHost';
import Sheet from '../../components/overlays/Sheet';
import { ISRAEL_BOUNDS } from '../../config/map';
import { useMapSelection } from '../../hooks/useMapSelection';
import { useDevice } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { buildClusterMarkers, getClusterCamera } from '../../utils/mapClusters';
import BusinessRow from './BusinessRow';
import { useBusiness } from './useBusinesses';
import type { BusinessSearch } from './useBusinessSearch';

// A selected business has a row of badges, which makes the card taller.
const MAP_INSETS = { ...MAP_CARD_INSETS, top: MAP_CARD_INSETS.top + spacing.section };

export default function BusinessMapView({ search }: { search: BusinessSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Map } = useDevice().views;
  const showOverlay = useOverlay();
  const { bounds, selectedId, selectItem, clearSelection, handleViewportChange } = useMapSelection(
    search.query,
  );
  const selected = useBusiness(selectedId);

  // `data`, not `currentData`: the markers stay while the next area loads.
  const { data, error, refetch } = useGetBusinessMapQuery({ ...search.query, ...bounds });
  const allMatches = useGetBusinessMapQuery({ ...search.query, ...ISRAEL_BOUNDS }).data;
  const markers = useMemo(() => buildClusterMarkers('business', data?.clusters), [data]);
  const { position } = search.nearMe;

  // Businesses at one address never separate on the map, so they are offered as a list too.
  const showBusinessList = async (businesses: BusinessSummary[]) => {
    const businessId = await showOverlay<string>((close) => (
      <Sheet title={t('businesses.map.listTitle')} onDismiss={close}>
        <View>
          {businesses.map((business) => (
            <BusinessRow key={business.id} business={business} onPress={() => close(business.id)} />
          ))}
        </View>
      </Sheet>
    ));
    if (businessId) navigation.navigate('BusinessDetail', { businessId });
  };

  const selectedBusiness =
    selected.currentData ?? data?.businesses.find(({ id }) => id === selectedId);
  const renderRow =
    selectedBusiness &&
    ((closeButton: ReactNode) => (
      <BusinessRow business={selectedBusiness} hasDivider={false} trailing={closeButton} />
    ));

  const summarizeArea = ({ totalCount: count, businesses }: BusinessMap) => {
    const list = { label: t('businesses.map.list'), onPress: () => showBusinessList(businesses) };
    return {
      message: count > 0 ? t('businesses.map.count', { count }) : t('businesses.map.none'),
      action: businesses.length > 0 ? list : undefined,
    };
  };

  return (
    <View style={styles.fill}>
      <Map
        clustersMarkers
        // The matches of a search can be anywhere, so they are framed instead of the rider.
        camera={getClusterCamera(search.query.q ? null : position, allMatches?.clusters)}
        insets={MAP_INSETS}
        markers={markers}
        selectedMarkerId={selectedId}
        userPosition={position}
        accessibilityLabel={t('businesses.map.label')}
        onMarkerPress={selectItem}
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
