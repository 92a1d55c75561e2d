import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';

export default function RoutesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Routes')}>{null}</Screen>;
}
