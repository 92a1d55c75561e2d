import { useTranslation } from 'react-i18next';

import type { RouteDetail } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastHost';
import { useConfirm } from '../../components/overlays/useConfirm';
import { useRuntime } from '../../hooks/useRuntime';
import type { SavedRoute } from '../../savedRoutes/SavedRouteStore';
import { useMapProgress, useRouteHazards, useSavedRoute } from '../../savedRoutes/useSavedRoutes';
import { tones } from '../../theme';
import { formatMegabytes } from './mapSize';

/** Asks first, because a route cannot be saved again without a signal. */
export function useRemoveSavedRoute(): (routeId: string) => Promise<void> {
  const { t } = useTranslation();
  const { savedRoutes } = useRuntime();
  const confirm = useConfirm();
  const toast = useToast();
  return async (routeId) => {
    const isConfirmed = await confirm({
      title: t('routes.saved.removeTitle'),
      message: t('routes.saved.removeMessage'),
      confirmLabel: t('routes.saved.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await savedRoutes.remove(routeId).catch(toast.showError);
  };
}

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

interface SaveRouteButtonProps {
  routeId: string;
  fetchedRoute: RouteDetail | undefined;
}

export function SaveRouteButton({ routeId, fetchedRoute }: SaveRouteButtonProps) {
  const { t } = useTranslation();
  const { savedRoutes } = useRuntime();
  const toast = useToast();
  const removeSavedRoute = useRemoveSavedRoute();
  const savedRoute = useSavedRoute(routeId);
  if (savedRoute) {
    return (
      <IconButton
        isFloating
        icon="checkmark-circle"
        color={tones.green.text}
        label={t('routes.saved.remove')}
        onPress={() => removeSavedRoute(routeId)}
      />
    );
  }
  if (!fetchedRoute) return null;
  return (
    <IconButton
      isFloating
      icon="download-outline"
      label={t('routes.saved.save')}
      onPress={() =>
        savedRoutes.save(fetchedRoute).catch(() => toast.show(t('routes.saved.failed'), 'error'))
      }
    />
  );
}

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

export function SavedRouteStatus({ routeId }: { routeId: string }) {
  const savedRoute = useSavedRoute(routeId);
  return savedRoute && <SavedRouteNotice savedRoute={savedRoute} />;
}
