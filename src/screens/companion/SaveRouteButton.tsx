import { useTranslation } from 'react-i18next';

import type { RouteDetail } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import { useToast } from '../../components/overlays/ToastHost';
import { useRuntime } from '../../hooks/useRuntime';
import { useSavedRoute } from '../../savedRoutes/useSavedRoutes';
import { tones } from '../../theme';
import { useRemoveSavedRoute } from './useRemoveSavedRoute';

interface SaveRouteButtonProps {
  routeId: string;
  fetchedRoute: RouteDetail | undefined;
}

export default function SaveRouteButton({ routeId, fetchedRoute }: SaveRouteButtonProps) {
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
  const handleSave = () =>
    savedRoutes.save(fetchedRoute).then(
      () => toast.show(t('routes.saved.done')),
      () => toast.show(t('routes.saved.failed'), 'error'),
    );
  return (
    <IconButton
      isFloating
      icon="download-outline"
      label={t('routes.saved.save')}
      onPress={handleSave}
    />
  );
}
