import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import RefusalNotice from '../../components/RefusalNotice';
import HiddenNotice from '../moderation/HiddenNotice';
import type { RouteView } from './pendingRoutes';
import type { RouteResult } from './useRoute';

interface RouteNoticesProps extends Pick<RouteResult, 'creation' | 'isWithdrawn'> {
  route: RouteView;
}

export default function RouteNotices({ route, creation, isWithdrawn }: RouteNoticesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <RefusalNotice
        entityId={route.id}
        onEdit={() => navigation.navigate('EditRoute', { routeId: route.id })}
      />
      {creation && !creation.error && (
        <Notice
          tone="blue"
          icon="time-outline"
          title={t('routes.detail.pendingTitle')}
          message={
            creation.args.routeCreate.trimsEndpoints ? t('routes.detail.pendingTrim') : undefined
          }
        />
      )}
      {route.hiddenAt && <HiddenNotice targetType="route" targetId={route.id} />}
      {isWithdrawn && (
        <Notice
          icon="archive-outline"
          title={t('routes.saved.withdrawnTitle')}
          message={t('routes.saved.withdrawnMessage')}
        />
      )}
      {route.isHorseAccessUnverified && (
        <Notice
          icon="horseshoe"
          title={t('routes.detail.unverifiedTitle')}
          message={t('routes.detail.unverifiedMessage')}
        />
      )}
    </>
  );
}
