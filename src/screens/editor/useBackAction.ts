import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '../../components/EmptyState';

/** The action of an empty queue, to which an editor cannot add. */
export function useBackAction(): EmptyStateProps['action'] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('editor.backToTools'), onPress: () => navigation.goBack() };
}
