import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestDirection } from '../../../api/generated/endpoints';
import { zRequestDirection } from '../../../api/generated/schemas/zod.gen';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import SegmentedTabs from '../../../components/SegmentedTabs';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { colors, spacing } from '../../../theme';
import { useDiscoverAction } from '../useDiscoverAction';
import FriendshipRow from './FriendshipRow';

export default function FriendRequestsScreen() {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<RequestDirection>('incoming');
  const requests = usePagedQuery('listFriendRequests', { direction });
  const action = useDiscoverAction('friends');
  return (
    <Screen title={t('community.requests.title')} background={colors.card}>
      <SegmentedTabs
        value={direction}
        onChange={setDirection}
        tabs={zRequestDirection.options.map((value) => ({
          value,
          label: t(`community.requests.${value}`),
        }))}
      />
      <List
        source={requests}
        gap={0}
        paddingTop={spacing.sm}
        renderItem={(rider) => <FriendshipRow rider={rider} />}
        empty={{
          icon: 'person-add',
          title: t('community.requests.empty'),
          message: t(`community.requests.${direction}Message`),
          action,
        }}
      />
    </Screen>
  );
}
