import { useTranslation } from 'react-i18next';

import Screen from '../../../components/Screen';
import type { RootScreenProps } from '../../../navigation/types';
import { colors } from '../../../theme';
import AuthorityList from './AuthorityList';

export default function EditorAuthoritiesScreen({
  navigation,
}: RootScreenProps<'EditorAuthorities'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('editor.authorities.title')} background={colors.card}>
      <AuthorityList onSelect={({ id }) => navigation.navigate('AuthorityAddress', { code: id })} />
    </Screen>
  );
}
