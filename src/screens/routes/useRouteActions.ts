import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlays/ToastHost';
import { useActionMenu } from '../../components/overlays/useActionMenu';
import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import { LINK_PREFIX } from '../../config/links';
import { useRuntime } from '../../hooks/useRuntime';
import { useShareGpx } from '../../hooks/useShareGpx';
import { useReportContent } from '../moderation/useReportContent';
import type { RouteView } from './pendingRoutes';
import { describeRoute, getRouteTitle } from './routeLabels';
import type { RouteResult } from './useRoute';

/** An action is undefined while the route offers nothing for it. */
export function useRouteActions(route: RouteView, { creation, isWithdrawn }: RouteResult) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, outbox, savedRoutes, session } = useRuntime();
  const confirmDeletion = useConfirmedDeletion();
  const showMenu = useActionMenu();
  const shareGpx = useShareGpx();
  const toast = useToast();
  const reportAction = useReportContent({ targetType: 'route', targetId: route.id });
  const title = getRouteTitle(route);
  const isOnServer = !creation && !isWithdrawn;
  const isEditable = route.authorId === session.accountId && !isWithdrawn;

  const shareRoute = () => {
    const link = `${LINK_PREFIX}routes/${route.id}`;
    device.share.shareText([title, describeRoute(route), link].join('\n')).catch(toast.showError);
  };

  const deleteRoute = async () => {
    await savedRoutes.remove(route.id);
    await outbox.enqueue({
      endpoint: 'deleteRoute',
      args: { routeId: route.id },
      entityId: route.id,
      title: t('routes.operations.delete', { title }),
      invalidates: ['trips'],
      isDeletion: true,
    });
    toast.show(t('routes.delete.done'));
    navigation.goBack();
  };

  const openMenu = () =>
    showMenu(title, [
      isEditable && {
        label: t('common.actions.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('EditRoute', { routeId: route.id }),
      },
      isOnServer && {
        label: t('common.track.exportGpx'),
        icon: 'document-outline',
        onPress: () => shareGpx('routes', { id: route.id, title }),
      },
      isEditable && {
        label: t('common.actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () =>
          confirmDeletion({
            title: t('routes.delete.title'),
            message: t('routes.delete.message'),
            onDelete: deleteRoute,
          }),
      },
      isOnServer && !isEditable && reportAction,
    ]);

  return {
    // Nobody else could open the link of a private route.
    shareRoute: isOnServer && route.visibility !== 'private' ? shareRoute : undefined,
    openMenu: isWithdrawn ? undefined : openMenu,
  };
}
