import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import ElevationProfile from '../../components/ElevationProfile';
import HeroScreen from '../../components/HeroScreen';
import IconButton from '../../components/IconButton';
import PhotoGallery from '../../components/PhotoGallery';
import QueryScreen from '../../components/QueryScreen';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import TrackMap from '../../components/TrackMap';
import { useNavigateToPlace } from '../../hooks/useNavigateToPlace';
import type { RootScreenProps } from '../../navigation/types';
import { toLatLng } from '../../utils/geo';
import SavedRouteStatus from '../companion/SavedRouteStatus';
import SaveRouteButton from '../companion/SaveRouteButton';
import { useRouteHazardMarkers } from '../hazards/hazardMarkers';
import RouteHazardWarnings from '../hazards/RouteHazardWarnings';
import type { RouteView } from './pendingRoutes';
import { getRouteTitle } from './routeLabels';
import RouteNotices from './RouteNotices';
import { RouteCredit, RouteFacts, RouteHeading } from './RouteSections';
import { useRoute } from './useRoute';
import type { RouteResult } from './useRoute';
import { useRouteActions } from './useRouteActions';

function RouteDetailContent({ route, result }: { route: RouteView; result: RouteResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const navigateToPlace = useNavigateToPlace();
  const { shareRoute, openMenu } = useRouteActions(route, result);
  const hazardMarkers = useRouteHazardMarkers(result.creation ? undefined : route.id);
  const title = getRouteTitle(route);
  const start = route.geometry?.coordinates[0];

  const actions = (
    <>
      <SaveRouteButton routeId={route.id} fetchedRoute={result.fetchedRoute} />
      {shareRoute && (
        <IconButton
          isFloating
          icon="share-social-outline"
          label={t('common.actions.share')}
          onPress={shareRoute}
        />
      )}
      {openMenu && (
        <IconButton
          isFloating
          icon="ellipsis-horizontal"
          label={t('common.actions.more')}
          onPress={openMenu}
        />
      )}
    </>
  );
  const footer = start && (
    <Row>
      <Button
        icon="play"
        label={t('routes.detail.startTrip')}
        onPress={() => navigation.navigate('Recorder', { routeId: route.id })}
        style={styles.startButton}
      />
      <Button
        variant="outline"
        icon="navigate-outline"
        label={t('common.actions.navigate')}
        onPress={() => navigateToPlace({ ...toLatLng(start), label: title })}
      />
    </Row>
  );

  return (
    <HeroScreen
      title={title}
      hero={
        <TrackMap
          isHero
          track={route}
          title={title}
          markers={hazardMarkers}
          onMarkerPress={(reportId) => navigation.navigate('HazardDetail', { reportId })}
        />
      }
      actions={actions}
      footer={footer}
      onRefresh={result.refetch}
    >
      <RouteHeading route={route} />
      {!result.creation && <RouteHazardWarnings routeId={route.id} />}
      <RouteNotices route={route} creation={result.creation} isWithdrawn={result.isWithdrawn} />
      <SavedRouteStatus routeId={route.id} />
      <ElevationProfile altitudesM={route.elevationProfile} distanceKm={route.distanceKm} />
      <RouteFacts facts={route.facts} />
      {route.description !== '' && (
        <Section title={t('routes.detail.about')}>
          <Text selectable isAuthored>
            {route.description}
          </Text>
        </Section>
      )}
      {route.photoUrls.length > 0 && (
        <Section title={t('routes.fields.photos')}>
          <PhotoGallery urls={route.photoUrls} region={route.region} />
        </Section>
      )}
      <RouteCredit route={route} />
    </HeroScreen>
  );
}

export default function RouteDetailScreen({ route: { params } }: RootScreenProps<'RouteDetail'>) {
  const { t } = useTranslation();
  const result = useRoute(params.routeId);
  return (
    <QueryScreen query={result} title={t('routes.detail.title')}>
      {(route) => <RouteDetailContent route={route} result={result} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  startButton: { flex: 1 },
});
