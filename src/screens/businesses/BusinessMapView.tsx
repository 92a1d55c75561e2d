import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useGetBusinessMapQuery } from '../../api/generated/endpoints';
import { MAP_CARD_INSETS } from '../../components/MapCard';
import SearchMap from '../../components/SearchMap';
import { ISRAEL_BOUNDS } from '../../config/map';
import { useMapSelection } from '../../hooks/useMapSelection';
import { spacing } from '../../theme';
import { buildClusterMarkers, getClusterCamera } from '../../utils/mapClusters';
import BusinessRow from './BusinessRow';
import type { BusinessRowProps } from './BusinessRow';
import { useBusiness } from './useBusinesses';
import type { BusinessSearch } from './useBusinessSearch';

// A selected business has a row of badges, which makes the card taller.
const MAP_INSETS = { ...MAP_CARD_INSETS, top: MAP_CARD_INSETS.top + spacing.section };

export default function BusinessMapView({ search }: { search: BusinessSearch }) {
  const navigation = useNavigation();
  const selection = useMapSelection(search.query);
  const { bounds, selectedId } = selection;
  const selected = useBusiness(selectedId);

  // `data`, not `currentData`: the markers stay while the next area loads.
  const { data, error, refetch } = useGetBusinessMapQuery({ ...search.query, ...bounds });
  const allMatches = useGetBusinessMapQuery({ ...search.query, ...ISRAEL_BOUNDS }).data;
  const markers = useMemo(() => buildClusterMarkers('business', data?.clusters), [data]);
  const { position } = search.nearMe;
  const selectedBusiness =
    selected.currentData ?? data?.businesses.find(({ id }) => id === selectedId);

  return (
    <SearchMap<BusinessRowProps['business']>
      messageKey="businesses.map"
      selection={selection}
      selected={{ item: selectedBusiness, error: selected.error }}
      area={data && { items: data.businesses, totalCount: data.totalCount }}
      error={error}
      onRetry={refetch}
      renderRow={(business, rowProps) => <BusinessRow business={business} {...rowProps} />}
      onOpenItem={(businessId) => navigation.navigate('BusinessDetail', { businessId })}
      // The matches of a search can be anywhere, so they are framed instead of the rider.
      camera={getClusterCamera(search.query.q ? null : position, allMatches?.clusters)}
      insets={MAP_INSETS}
      markers={markers}
      userPosition={position}
    />
  );
}
