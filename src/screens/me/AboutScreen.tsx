import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Terms from './Terms';

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('me.terms.title')}>
      <ScrollContent>
        <Terms />
      </ScrollContent>
    </Screen>
  );
}
