import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../../api/generated/endpoints';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';

interface AccountRowProps {
  user: UserSummary;
  subtitle?: string;
  hasDivider?: boolean;
  children?: ReactNode;
}

export default function AccountRow({ user, ...props }: AccountRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      {...props}
      title={user.displayName || t('editor.accounts.unnamed')}
      leading={<Avatar user={user} />}
      onPress={() => navigation.navigate('EditorAccount', { userId: user.id })}
    />
  );
}
