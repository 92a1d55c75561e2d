import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdBoard } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import BusinessDirectory, { BusinessDirectoryActions } from '../businesses/BusinessDirectory';
import AdBoardView from './AdBoardView';

function AdBoardActions({ board }: { board: AdBoard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="heart-outline"
        label={t('boards.favorites.title')}
        onPress={() => navigation.navigate('FavoriteAds')}
      />
      <IconButton
        icon="add"
        label={t('boards.add')}
        onPress={() => navigation.navigate('AdForm', { board })}
      />
    </>
  );
}

export default function BoardsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<AdBoard | 'services'>('horses');
  const [isMapShown, setIsMapShown] = useState(false);

  const actions =
    tab === 'services' ? (
      <BusinessDirectoryActions
        isMapShown={isMapShown}
        onToggleMap={() => setIsMapShown(!isMapShown)}
      />
    ) : (
      <AdBoardActions board={tab} />
    );
  return (
    <Screen title={t('common.tabs.Boards')} actions={actions}>
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        tabs={[
          { value: 'horses', label: t('boards.horses.title') },
          { value: 'equipment', label: t('boards.equipment.title') },
          { value: 'services', label: t('businesses.title') },
        ]}
      />
      {tab === 'services' ? (
        <BusinessDirectory isMapShown={isMapShown} />
      ) : (
        <AdBoardView key={tab} board={tab} />
      )}
    </Screen>
  );
}
