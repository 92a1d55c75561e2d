import { useTranslation } from 'react-i18next';

import { zAdBoard } from '../../api/generated/schemas/zod.gen';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import { useActionMenu } from '../../components/overlays/useActionMenu';
import Screen from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { BOARD_ICONS } from './adLabels';
import MyAdCard from './MyAdCard';
import { useMyAds } from './useAds';

export default function MyAdsScreen({ navigation }: RootScreenProps<'MyAds'>) {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const source = useMyAds();

  const handleAdd = () =>
    showMenu(
      t('boards.add'),
      zAdBoard.options.map((board) => ({
        label: t(`boards.${board}.add`),
        icon: BOARD_ICONS[board],
        onPress: () => navigation.navigate('AdForm', { board }),
      })),
    );
  const addAction = { icon: 'add', label: t('boards.add'), onPress: handleAdd } as const;

  return (
    <Screen title={t('boards.mine.title')} actions={<IconButton {...addAction} />}>
      <List
        source={source}
        empty={{
          icon: 'pricetag-outline',
          title: t('boards.mine.emptyTitle'),
          message: t('boards.emptyMessage'),
          action: addAction,
        }}
        renderItem={(ad) => <MyAdCard ad={ad} />}
      />
    </Screen>
  );
}
