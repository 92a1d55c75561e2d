import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '../../components/EmptyState';

/** An empty list's action that opens the Community tab on all groups or all riders. */
export function useDiscoverAction(discover: 'groups' | 'friends'): EmptyStateProps['action'] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t(
      discover === 'groups' ? 'community.groups.discoverAction' : 'community.friends.discover',
    ),
    icon: 'search',
    onPress: () =>
      navigation.dispatch(
        StackActions.popTo('Tabs', { screen: 'Community', params: { discover } }),
      ),
  };
}
