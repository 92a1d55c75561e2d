import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MenuRow from '../../components/MenuRow';
import { useMe } from '../../hooks/useMe';
import { joinDetails } from '../../utils/format';
import { useMyBusinesses } from './useBusinesses';

/** Shown to providers and trainers, and to anyone with a listing or a claim. */
export default function MyBusinessesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useMyBusinesses().items?.map(({ name }) => name);
  const offersServices = useMe()?.roles.some((role) => role === 'provider' || role === 'trainer');
  if (!offersServices && !names?.length) return null;
  return (
    <MenuRow
      icon="storefront-outline"
      tone="green"
      title={t('businesses.mine.title')}
      subtitle={names && (joinDetails(...names) || t('businesses.mine.emptyTitle'))}
      onPress={() => navigation.navigate('MyBusinesses')}
    />
  );
}
