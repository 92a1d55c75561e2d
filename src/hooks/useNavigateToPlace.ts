import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlays/ToastHost';
import { useActionMenu } from '../components/overlays/useActionMenu';
import type { Place } from '../services/system';
import { useDevice } from './useRuntime';

/** Offers Waze and the phone's maps app, and hands `place` to the chosen one. */
export function useNavigateToPlace(): (place: Place) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showMenu = useActionMenu();
  const toast = useToast();
  const reportFailure = (isOpened: boolean) => {
    if (!isOpened) toast.show(t('common.navigation.failed'), 'error');
  };

  return (place) =>
    showMenu(t('common.navigation.title'), [
      {
        label: 'Waze',
        icon: 'car-outline',
        onPress: () =>
          links
            .openUrl(`https://waze.com/ul?ll=${place.lat},${place.lng}&navigate=yes`)
            .then(reportFailure),
      },
      {
        label: t('common.navigation.mapsApp'),
        icon: 'map-outline',
        onPress: () => links.openMapsApp(place).then(reportFailure),
      },
    ]);
}
