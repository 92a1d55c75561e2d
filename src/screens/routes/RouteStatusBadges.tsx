import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import { VISIBILITY_ICONS } from '../../components/form/commonChoices';
import PendingBadge from '../../components/PendingBadge';
import { useEntityOperation } from '../../outbox/useEntityOperation';
import type { RouteView } from './pendingRoutes';

interface RouteStatusBadgesProps {
  route: Pick<RouteView, 'id' | 'visibility' | 'hiddenAt'>;
}

/** Renders nothing for a public route that the server shows as it is. */
export default function RouteStatusBadges({ route }: RouteStatusBadgesProps) {
  const { t } = useTranslation();
  const operation = useEntityOperation(route.id);
  const { visibility, hiddenAt } = route;
  return (
    <>
      {visibility !== 'public' && (
        <Badge icon={VISIBILITY_ICONS[visibility]} label={t(`common.visibility.${visibility}`)} />
      )}
      {hiddenAt && <Badge tone="red" icon="eye-off-outline" label={t('routes.hidden')} />}
      {operation && <PendingBadge operation={operation} />}
    </>
  );
}
