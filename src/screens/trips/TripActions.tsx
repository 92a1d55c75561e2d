import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import { useToast } from '../../components/overlays/ToastHost';
import { useActionMenu } from '../../components/overlays/useActionMenu';
import { useConfirmedDeletion } from '../../components/overlays/useConfirmedDeletion';
import { LINK_PREFIX } from '../../config/links';
import { useRuntime } from '../../hooks/useRuntime';
import { useShareGpx } from '../../hooks/useShareGpx';
import { formatDistance } from '../../utils/format';
import { useReportContent } from '../moderation/useReportContent';
import type { ViewedTrip } from './pendingTrips';
import { enqueueTripDeletion } from './tripWrites';

export default function TripActions({ trip, isOwner }: { trip: ViewedTrip; isOwner: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, outbox } = useRuntime();
  const toast = useToast();
  const confirmDeletion = useConfirmedDeletion();
  const showMenu = useActionMenu();
  const shareGpx = useShareGpx();
  const reportAction = useReportContent({ targetType: 'trip', targetId: trip.id });
  const isOnServer = trip.operation?.endpoint !== 'createTrip';
  const canExport = isOnServer && trip.geometry !== null;

  const handleShare = () => {
    const distance = formatDistance(trip.distanceKm);
    const text = t('trips.detail.shareText', { title: trip.title, distance });
    // Nobody else can open the link of a private trip.
    const hasLink = trip.visibility !== 'private';
    const message = hasLink ? `${text}\n${LINK_PREFIX}trips/${trip.id}` : text;
    device.share.shareText(message).catch(toast.showError);
  };

  const handleDelete = () =>
    confirmDeletion({
      title: t('trips.detail.deleteTitle'),
      message: t('trips.detail.deleteMessage'),
      onDelete: async () => {
        await enqueueTripDeletion(outbox, trip);
        toast.show(t('trips.detail.deleted'));
        navigation.goBack();
      },
    });

  const handleMore = () =>
    showMenu(trip.title, [
      isOwner && {
        label: t('common.actions.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('EditTrip', { tripId: trip.id }),
      },
      canExport && {
        label: t('common.track.exportGpx'),
        icon: 'document-outline',
        onPress: () => shareGpx('trips', trip),
      },
      !isOwner && reportAction,
      isOwner && {
        label: t('common.actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: handleDelete,
      },
    ]);

  return (
    <>
      <IconButton
        isFloating
        icon="share-social-outline"
        label={t('common.actions.share')}
        onPress={handleShare}
      />
      <IconButton
        isFloating
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={handleMore}
      />
    </>
  );
}
