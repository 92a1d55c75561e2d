import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetBusinessMapQuery } from '../../api/generated/endpoints';
import type { BusinessSummary } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import MapCard, { MAP_CARD_INSETS, MapStatus } from '../../components/MapCard';
import { useOverlay } from '../../components/overlays/OverlayHost';
import Sheet from '../../components/overlays/Sheet';
import { ISRAEL_BOUNDS } from '../../config/map';
import { useDevice } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/errorMessages';
import { spacing } from '../../theme';
import { buildClusterMarkers, getClusterCamera, snapBounds } from '../../utils/mapClusters';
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
  const [bounds, setBounds] = useState(ISRAEL_BOUNDS);
  const queryKey = JSON.stringify(search.query);
  const [selection, setSelection] = useState<{ businessId: string; queryKey: string }>();
  const selectedId = selection?.queryKey === queryKey ? selection.businessId : undefined;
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

  const renderCardContent = () => {
    const close = { label: t('common.actions.close'), onPress: () => setSelection(undefined) };
    const business = selected.currentData ?? data?.businesses.find(({ id }) => id === selectedId);
    if (business) {
      const closeButton = <IconButton icon="close" {...close} />;
      return <BusinessRow business={business} hasDivider={false} trailing={closeButton} />;
    }
    if (selected.error) {
      return <MapStatus message={getErrorMessage(selected.error)} action={close} />;
    }
    if (error) {
      const retry = { label: t('common.actions.retry'), onPress: refetch };
      return <MapStatus message={getErrorMessage(error)} action={retry} />;
    }
    if (!data || selectedId) return <MapStatus isLoading message={t('common.loading')} />;
    const { totalCount: count, businesses } = data;
    const list = { label: t('businesses.map.list'), onPress: () => showBusinessList(businesses) };
    return (
      <MapStatus
        message={count > 0 ? t('businesses.map.count', { count }) : t('businesses.map.none')}
        action={businesses.length > 0 ? list : undefined}
      />
    );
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
        onMarkerPress={(businessId) => setSelection({ businessId, queryKey })}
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
