import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import { useRuntime } from '../../hooks/useRuntime';

/** Asks first, because a route cannot be saved again without a signal. */
export function useRemoveSavedRoute(): (routeId: string) => Promise<void> {
  const { t } = useTranslation();
  const { savedRoutes } = useRuntime();
  const confirmDeletion = useConfirmedDeletion();
  return (routeId) =>
    confirmDeletion({
      title: t('routes.saved.removeTitle'),
      message: t('routes.saved.removeMessage'),
      confirmLabel: t('routes.saved.removeConfirm'),
      onDelete: () => savedRoutes.remove(routeId),
    });
}
