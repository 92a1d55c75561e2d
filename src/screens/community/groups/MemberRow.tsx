import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupMemberItem } from '../../../api/generated/endpoints';
import Badge from '../../../components/Badge';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import RiderRow from '../RiderRow';

interface MemberRowProps {
  member: GroupMemberItem;
  trailing?: ReactNode;
  isTrailingWide?: boolean;
}

export default function MemberRow({ member, ...rowProps }: MemberRowProps) {
  const { t } = useTranslation();
  return (
    <RiderRow rider={member} {...rowProps}>
      <Row wraps>
        {member.region && <Text variant="metadata">{t(`common.regions.${member.region}`)}</Text>}
        {member.isAdmin && <Badge tone="blue" icon="star" label={t('community.groups.admin')} />}
      </Row>
    </RiderRow>
  );
}
