import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { useRuntime } from '../../hooks/useRuntime';
import type { SavedRoute } from '../../savedRoutes/SavedRouteStore';
import { useRouteHazards, useSavedRoute } from '../../savedRoutes/useSavedRoutes';
import { useMapStatus } from './useMapStatus';

function SavedRouteNotice({ savedRoute }: { savedRoute: SavedRoute }) {
  const { t } = useTranslation();
  const { savedRoutes } = useRuntime();
  const { label, tone, icon, canRetry } = useMapStatus(savedRoute);
  const retryAction = {
    label: t('routes.saved.downloadMap'),
    onPress: () => savedRoutes.downloadMap(savedRoute.id),
  };
  const { hazards } = useRouteHazards(savedRoute.id);
  const lines = [
    label,
    t(hazards ? 'routes.saved.hazardsSaved' : 'routes.saved.hazardsMissing'),
    savedRoute.route.photoUrls.length > 0 && t('routes.saved.photosNeedSignal'),
  ];
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={t('routes.saved.available')}
      message={lines.filter(Boolean).join('\n')}
      action={canRetry ? retryAction : undefined}
    />
  );
}

export default function SavedRouteStatus({ routeId }: { routeId: string }) {
  const savedRoute = useSavedRoute(routeId);
  return savedRoute && <SavedRouteNotice savedRoute={savedRoute} />;
}
