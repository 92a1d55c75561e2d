import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} hasBackButton={false}>
      {null}
    </Screen>
  );
}
