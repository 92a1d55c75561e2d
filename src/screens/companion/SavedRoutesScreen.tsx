import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Metadata from '../../components/Metadata';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import type { SavedRoute } from '../../savedRoutes/SavedRouteStore';
import { useRouteHazards, useSavedRoutes } from '../../savedRoutes/useSavedRoutes';
import { colors, tones } from '../../theme';
import { joinDetails } from '../../utils/format';
import { getRouteTitle } from '../routes/routeLabels';
import RouteRow from '../routes/RouteRow';
import { formatTotalMapSize } from './mapSize';
import { useMapStatus } from './useMapStatus';
import { useRemoveSavedRoute } from './useRemoveSavedRoute';

const SavedRouteRow = memo(function SavedRouteRow({ savedRoute }: { savedRoute: SavedRoute }) {
  const { t } = useTranslation();
  const { savedRoutes } = useRuntime();
  const removeSavedRoute = useRemoveSavedRoute();
  const { label, tone, icon, canRetry } = useMapStatus(savedRoute);
  const hazardCount = useRouteHazards(savedRoute.id).hazards?.length ?? 0;
  const buttons = (
    <Row gap={0}>
      {canRetry && (
        <IconButton
          icon="refresh"
          label={t('routes.saved.downloadMap')}
          onPress={() => savedRoutes.downloadMap(savedRoute.id)}
        />
      )}
      <IconButton
        icon="trash-outline"
        color={colors.secondary}
        label={t('routes.saved.removeNamed', { title: getRouteTitle(savedRoute.route) })}
        onPress={() => removeSavedRoute(savedRoute.id)}
      />
    </Row>
  );
  return (
    <RouteRow route={savedRoute.route} trailing={buttons}>
      <Metadata icon={icon} label={label} color={tones[tone].text} />
      {hazardCount > 0 && (
        <Metadata
          icon="warning-outline"
          label={t('routes.saved.hazards', { count: hazardCount })}
          color={tones.red.text}
        />
      )}
    </RouteRow>
  );
});

export default function SavedRoutesScreen({ navigation }: RootScreenProps<'SavedRoutes'>) {
  const { t } = useTranslation();
  const store = useRuntime().savedRoutes;
  const savedRoutes = useSavedRoutes();
  const count = savedRoutes.length;

  const downloadMissingMaps = () =>
    savedRoutes
      .filter(({ mapSizeBytes }) => mapSizeBytes === null)
      .forEach(({ id }) => void store.downloadMap(id));
  const summary = (
    <Text variant="label" color={colors.secondary}>
      {joinDetails(t('routes.saved.count', { count }), formatTotalMapSize(savedRoutes))}
    </Text>
  );
  return (
    <Screen title={t('routes.saved.title')} background={colors.card}>
      <List
        source={{ items: savedRoutes, refetch: downloadMissingMaps }}
        gap={0}
        header={count > 0 ? summary : undefined}
        renderItem={(savedRoute) => <SavedRouteRow savedRoute={savedRoute} />}
        empty={{
          icon: 'download-outline',
          region: 'arava',
          title: t('routes.saved.emptyTitle'),
          message: t('routes.saved.emptyMessage'),
          action: {
            label: t('routes.saved.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Routes' }),
          },
        }}
      />
    </Screen>
  );
}
