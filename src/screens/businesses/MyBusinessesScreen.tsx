import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Screen from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import BusinessCard from './BusinessCard';
import { useMyBusinesses } from './useBusinesses';

export default function MyBusinessesScreen({ navigation }: RootScreenProps<'MyBusinesses'>) {
  const { t } = useTranslation();
  const source = useMyBusinesses();
  const addAction = {
    icon: 'add',
    label: t('businesses.add'),
    onPress: () => navigation.navigate('BusinessForm'),
  } as const;
  return (
    <Screen title={t('businesses.mine.title')} actions={<IconButton {...addAction} />}>
      <List
        source={source}
        empty={{
          icon: 'storefront-outline',
          title: t('businesses.mine.emptyTitle'),
          message: t('businesses.mine.emptyMessage'),
          action: addAction,
        }}
        renderItem={(business) => <BusinessCard business={business} />}
      />
    </Screen>
  );
}
