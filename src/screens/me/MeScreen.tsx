import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';

export default function MeScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Me')}>{null}</Screen>;
}
