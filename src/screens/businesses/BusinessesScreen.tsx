import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import BusinessDirectory, { BusinessDirectoryActions } from './BusinessDirectory';

export default function BusinessesScreen() {
  const { t } = useTranslation();
  const [isMapShown, setIsMapShown] = useState(false);
  const actions = (
    <BusinessDirectoryActions
      isMapShown={isMapShown}
      onToggleMap={() => setIsMapShown(!isMapShown)}
    />
  );
  return (
    <Screen title={t('businesses.title')} actions={actions}>
      <BusinessDirectory isMapShown={isMapShown} />
    </Screen>
  );
}
