import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import { useActionMenu } from '../../components/overlays/useActionMenu';
import Screen from '../../components/Screen';
import RouteList from './RouteList';
import RouteMapView from './RouteMapView';
import RouteSearchControls from './RouteSearchControls';
import { useRouteSearch } from './useRouteSearch';

export default function RoutesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const search = useRouteSearch();
  const [isMapShown, setIsMapShown] = useState(false);

  const handleAdd = () =>
    showMenu(t('routes.add'), [
      { label: t('routes.record'), icon: 'play', onPress: () => navigation.navigate('Recorder') },
      {
        label: t('routes.publishFromTrips'),
        icon: 'trail-sign-outline',
        onPress: () => navigation.navigate('MyTrips'),
      },
      {
        label: t('routes.import.title'),
        icon: 'document-attach-outline',
        onPress: () => navigation.navigate('ImportGpx'),
      },
    ]);

  const actions = (
    <>
      <IconButton icon="add" label={t('routes.add')} onPress={handleAdd} />
      <IconButton
        icon={isMapShown ? 'list-outline' : 'map-outline'}
        label={t(isMapShown ? 'routes.showList' : 'routes.showMap')}
        onPress={() => setIsMapShown(!isMapShown)}
      />
    </>
  );
  return (
    <Screen title={t('common.tabs.Routes')} actions={actions}>
      <RouteSearchControls search={search} />
      {isMapShown ? <RouteMapView search={search} /> : <RouteList search={search} />}
    </Screen>
  );
}
