import { useTranslation } from 'react-i18next';

import type { SavedRoute } from '../../savedRoutes/SavedRouteStore';
import { useMapProgress } from '../../savedRoutes/useSavedRoutes';
import { formatMegabytes } from './mapSize';

export function useMapStatus({ id, mapSizeBytes }: SavedRoute) {
  const { t } = useTranslation();
  const progress = useMapProgress(id);
  if (progress !== null) {
    const label = t('routes.saved.downloading', { percent: Math.round(progress * 100) });
    return { label, tone: 'blue', icon: 'cloud-download-outline', canRetry: false } as const;
  }
  if (mapSizeBytes === null) {
    const label = t('routes.saved.mapMissing');
    return { label, tone: 'amber', icon: 'alert-circle-outline', canRetry: true } as const;
  }
  const label =
    mapSizeBytes === 0
      ? t('routes.saved.trackOnly')
      : t('routes.saved.withMap', { size: formatMegabytes(mapSizeBytes) });
  return { label, tone: 'green', icon: 'checkmark-circle-outline', canRetry: false } as const;
}
