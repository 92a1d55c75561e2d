import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import PendingBadge from '../../../components/PendingBadge';
import Row from '../../../components/Row';
import { spacing } from '../../../theme';
import type { GroupView } from './pendingGroups';

export default function GroupBadges({ group }: { group: GroupView }) {
  const { t } = useTranslation();
  return (
    <Row wraps gap={spacing.xs}>
      {group.isPrivate ? (
        <Badge icon="lock-closed-outline" label={t('community.groups.private')} />
      ) : (
        <Badge tone="green" icon="earth-outline" label={t('community.groups.public')} />
      )}
      {group.isAdmin && <Badge tone="blue" icon="star" label={t('community.groups.admin')} />}
      {group.memberStatus === 'pending' && (
        <Badge tone="amber" icon="hourglass-outline" label={t('community.groups.pending')} />
      )}
      {group.operation && <PendingBadge operation={group.operation} />}
    </Row>
  );
}
