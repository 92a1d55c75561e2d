import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { HorseDetail } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import { useActionMenu } from '../../components/overlays/useActionMenu';
import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import { useRuntime } from '../../hooks/useRuntime';
import { deleteHorse } from './writes';

export default function HorseMenuButton({ horse }: { horse: HorseDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRuntime();
  const showMenu = useActionMenu();
  const confirmDeletion = useConfirmedDeletion();

  const handleDelete = () =>
    confirmDeletion({
      title: t('stable.horse.deleteTitle', { name: horse.name }),
      message: t('stable.horse.deleteMessage'),
      onDelete: async () => {
        await deleteHorse(outbox, horse);
        navigation.goBack();
      },
    });
  const handlePress = () =>
    showMenu(horse.name, [
      {
        label: t('stable.horse.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('HorseForm', { horseId: horse.id }),
      },
      {
        label: t('stable.horse.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: handleDelete,
      },
    ]);

  return (
    <IconButton
      isFloating
      icon="create-outline"
      label={t('stable.horse.actions')}
      onPress={handlePress}
    />
  );
}
