import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';

export default function BoardsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Boards')}>{null}</Screen>;
}
