import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../../api/generated/endpoints';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import List from '../../../components/List';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { colors, spacing } from '../../../theme';
import { useFriendshipActions } from './useFriendshipActions';

function BlockedRow({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const { unblockRider, isBusy } = useFriendshipActions(user);
  return (
    <ListRow
      title={user.displayName}
      leading={<Avatar user={user} size={48} />}
      isTrailingWide
      trailing={
        <Button
          isCompact
          variant="outline"
          label={t('community.blocks.unblock')}
          isBusy={isBusy}
          onPress={unblockRider}
        />
      }
    />
  );
}

export default function BlockedUsersScreen({ navigation }: RootScreenProps<'BlockedUsers'>) {
  const { t } = useTranslation();
  const users = usePagedQuery('listBlockedUsers', {});
  return (
    <Screen title={t('community.blocks.title')} background={colors.card}>
      <List
        source={users}
        gap={0}
        paddingTop={spacing.sm}
        renderItem={(user) => <BlockedRow key={user.id} user={user} />}
        empty={{
          icon: 'shield-checkmark',
          title: t('community.blocks.empty'),
          message: t('community.blocks.emptyMessage'),
          action: { label: t('common.actions.back'), onPress: () => navigation.goBack() },
        }}
      />
    </Screen>
  );
}
