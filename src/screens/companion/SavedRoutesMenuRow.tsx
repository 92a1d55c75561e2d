import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MenuRow from '../../components/MenuRow';
import { useSavedRoutes } from '../../savedRoutes/useSavedRoutes';
import { joinDetails } from '../../utils/format';
import { formatTotalMapSize } from './mapSize';

export default function SavedRoutesMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedRoutes = useSavedRoutes();
  const count = savedRoutes.length;
  return (
    <MenuRow
      icon="download-outline"
      tone="green"
      title={t('routes.saved.title')}
      subtitle={
        count > 0
          ? joinDetails(t('routes.saved.count', { count }), formatTotalMapSize(savedRoutes))
          : t('routes.saved.subtitle')
      }
      onPress={() => navigation.navigate('SavedRoutes')}
    />
  );
}
