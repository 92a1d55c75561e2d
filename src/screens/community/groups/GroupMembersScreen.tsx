import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetGroupQuery } from '../../../api/generated/endpoints';
import type { GroupSummary, MemberStatus } from '../../../api/generated/endpoints';
import List from '../../../components/List';
import QueryScreen from '../../../components/QueryScreen';
import Screen from '../../../components/Screen';
import SegmentedTabs from '../../../components/SegmentedTabs';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { colors, spacing } from '../../../theme';
import ManagedMemberRow from './ManagedMemberRow';
import MemberRow from './MemberRow';
import { useShareGroup } from './useShareGroup';

function MemberList({
  group,
  initialStatus,
}: {
  group: GroupSummary;
  initialStatus: MemberStatus;
}) {
  const { t } = useTranslation();
  const [chosenStatus, setChosenStatus] = useState(initialStatus);
  const status = group.isAdmin ? chosenStatus : 'member';
  const members = usePagedQuery('listGroupMembers', { groupId: group.id, status });
  const shareGroup = useShareGroup(group);
  const emptyKey = status === 'pending' ? 'noRequests' : 'empty';
  return (
    <Screen title={group.name} background={colors.card}>
      {group.isAdmin && (
        <SegmentedTabs
          value={status}
          onChange={setChosenStatus}
          tabs={[
            { value: 'member', label: t('community.members.title') },
            {
              value: 'pending',
              label: t('community.members.requests'),
              badgeCount: group.pendingCount,
            },
          ]}
        />
      )}
      <List
        source={members}
        gap={0}
        paddingTop={spacing.sm}
        renderItem={(member) =>
          group.isAdmin ? (
            <ManagedMemberRow groupId={group.id} member={member} status={status} />
          ) : (
            <MemberRow member={member} />
          )
        }
        empty={{
          icon: 'people',
          region: group.region,
          title: t(`community.members.${emptyKey}`),
          message: t(`community.members.${emptyKey}Message`),
          action: {
            label: t('community.groups.invite'),
            icon: 'share-social-outline',
            onPress: shareGroup,
          },
        }}
      />
    </Screen>
  );
}

export default function GroupMembersScreen({ route }: RootScreenProps<'GroupMembers'>) {
  const { t } = useTranslation();
  const { groupId, status = 'member' } = route.params;
  const query = useGetGroupQuery({ groupId });
  return (
    <QueryScreen query={query} title={t('community.members.title')} skeleton="rows">
      {(group) => <MemberList group={group} initialStatus={status} />}
    </QueryScreen>
  );
}
