import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BusinessDetail } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import { useToast } from '../../components/overlays/ToastHost';
import { useActionMenu } from '../../components/overlays/useActionMenu';
import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import { LINK_PREFIX } from '../../config/links';
import { useRuntime } from '../../hooks/useRuntime';
import { useEntityOperation } from '../../outbox/useEntityOperation';
import { formatPhone } from '../../utils/phones';
import { useReportContent } from '../moderation/useReportContent';

export default function BusinessMenuButton({ business }: { business: BusinessDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, outbox } = useRuntime();
  const showMenu = useActionMenu();
  const confirmDeletion = useConfirmedDeletion();
  const toast = useToast();
  const { id: businessId, name, phone, isMine } = business;
  const isUnsent = useEntityOperation(businessId)?.endpoint === 'createBusiness';
  const isShareable = !isUnsent && !business.hiddenAt;
  const reportAction = useReportContent({ targetType: 'business', targetId: businessId });

  const shareBusiness = () => {
    const lines = [name, formatPhone(phone), `${LINK_PREFIX}businesses/${businessId}`];
    return device.share.shareText(lines.join('\n')).catch(toast.showError);
  };

  const deleteBusiness = async () => {
    await outbox.enqueue({
      endpoint: 'deleteBusiness',
      args: { businessId },
      entityId: businessId,
      title: t('businesses.operations.delete', { name }),
      isDeletion: true,
    });
    toast.show(t('businesses.delete.done'));
    navigation.goBack();
  };

  const handlePress = () =>
    showMenu(name, [
      isShareable && {
        label: t('common.actions.share'),
        icon: 'share-social-outline',
        onPress: shareBusiness,
      },
      isMine && {
        label: t('common.actions.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('BusinessForm', { businessId }),
      },
      isMine && {
        label: t('common.actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () =>
          confirmDeletion({
            title: t('businesses.delete.title'),
            message: t('businesses.delete.message'),
            onDelete: deleteBusiness,
          }),
      },
      !isMine && reportAction,
    ]);

  return (
    <IconButton
      isFloating
      icon="ellipsis-horizontal"
      label={t('common.actions.more')}
      onPress={handlePress}
    />
  );
}
