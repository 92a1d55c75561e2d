import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';

export default function CommunityScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Community')}>{null}</Screen>;
}
