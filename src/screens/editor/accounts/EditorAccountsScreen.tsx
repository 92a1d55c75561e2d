import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EditorAccount } from '../../../api/generated/endpoints';
import type { EmptyStateProps } from '../../../components/EmptyState';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import { useSearchText } from '../../../components/SearchField';
import SegmentedTabs from '../../../components/SegmentedTabs';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { colors, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { describeNoResults } from '../presentation';
import SearchHeader from '../SearchHeader';
import AccountBadges from './AccountBadges';
import AccountRow from './AccountRow';

function ListedAccountRow({ account }: { account: EditorAccount }) {
  const { t } = useTranslation();
  return (
    <AccountRow
      user={account}
      subtitle={joinDetails(
        account.region && t(`common.regions.${account.region}`),
        t('editor.accounts.joined', { date: formatDate(account.createdAt, 'monthYear') }),
      )}
    >
      <AccountBadges account={account} style={styles.badges} />
    </AccountRow>
  );
}

export default function EditorAccountsScreen() {
  const { t } = useTranslation();
  const search = useSearchText();
  const [tab, setTab] = useState<'all' | 'suspended'>('all');
  const onlySuspended = tab === 'suspended';
  const accounts = usePagedQuery('listEditorAccounts', { q: search.query, onlySuspended });
  const noneSuspended: EmptyStateProps = {
    icon: 'people-outline',
    title: t('editor.accounts.emptyTitle'),
    message: t('editor.accounts.emptyMessage'),
    action: { label: t('common.actions.seeAll'), onPress: () => setTab('all') },
  };
  return (
    <Screen title={t('editor.accounts.title')} background={colors.card}>
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        tabs={[
          { value: 'all', label: t('common.all') },
          { value: 'suspended', label: t('editor.accounts.suspendedTab') },
        ]}
      />
      <SearchHeader search={search} placeholder={t('editor.accounts.search')} />
      <List
        source={accounts}
        gap={0}
        paddingTop={0}
        renderItem={(account) => <ListedAccountRow account={account} />}
        empty={onlySuspended && !search.query ? noneSuspended : describeNoResults(search)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs } });
