import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import AdGrid from './AdGrid';
import { useFavoriteAds } from './useFavoriteAds';

export default function FavoriteAdsScreen({ navigation }: RootScreenProps<'FavoriteAds'>) {
  const { t } = useTranslation();
  const source = useFavoriteAds();
  return (
    <Screen title={t('boards.favorites.title')}>
      <AdGrid
        source={source}
        empty={{
          icon: 'heart-outline',
          title: t('boards.favorites.emptyTitle'),
          message: t('boards.favorites.emptyMessage'),
          action: {
            label: t('boards.favorites.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Boards' }),
          },
        }}
      />
    </Screen>
  );
}
