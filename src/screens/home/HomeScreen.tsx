import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import LocationPermissionCard from '../distress/LocationPermissionCard';

export default function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Home')}>
      <ScrollContent>
        <LocationPermissionCard isOneTime />
      </ScrollContent>
    </Screen>
  );
}
