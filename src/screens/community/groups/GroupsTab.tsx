import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '../../../components/EmptyState';
import List from '../../../components/List';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useOperations } from '../../../outbox/useOperations';
import DirectoryControls from '../DirectoryControls';
import type { DirectoryFilter } from '../useDirectoryFilter';
import GroupCard from './GroupCard';
import { mergeGroups } from './pendingGroups';

export default function GroupsTab({ filter }: { filter: DirectoryFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const { query, region, isDiscovering } = filter;
  const discoverScope = query ? 'all' : 'discover';
  const stored = usePagedQuery('listGroups', {
    scope: isDiscovering ? discoverScope : 'mine',
    q: query,
    region,
  });
  const creations = useOperations('createGroup');
  const groups = mergeGroups(stored.items ?? [], {
    creations: isDiscovering ? [] : creations,
    updates: useOperations('updateGroup'),
    deletions: useOperations('deleteGroup'),
  });

  const noGroups: EmptyStateProps = {
    icon: 'people',
    title: t('community.groups.empty'),
    message: t('community.groups.emptyMessage'),
    action: {
      label: t('community.groups.discoverAction'),
      icon: 'compass-outline',
      onPress: filter.showAll,
    },
  };
  const noResults: EmptyStateProps = {
    icon: 'search',
    region,
    title: t('community.noResults'),
    message: t('community.groups.noResultsMessage'),
    action: {
      label: t('community.groups.create'),
      icon: 'add',
      onPress: () => navigation.navigate('GroupForm'),
    },
  };

  return (
    <>
      <DirectoryControls filter={filter} subject="groups" />
      <List
        source={{ ...stored, items: stored.items || groups.length > 0 ? groups : undefined }}
        skeleton="cards"
        paddingTop={0}
        renderItem={(group) => <GroupCard group={group} />}
        empty={isDiscovering ? noResults : noGroups}
      />
    </>
  );
}
