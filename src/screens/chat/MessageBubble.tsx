import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Metadata from '../../components/Metadata';
import { useMediaViewer } from '../../components/overlays/MediaViewer';
import Photo from '../../components/Photo';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useAppSelector } from '../../stores/hooks';
import { colors, radii, spacing, tones } from '../../theme';
import { formatDate } from '../../utils/dates';
import RideFacts from './RideFacts';
import type { TimelineMessage } from './timeline';

const PHOTO_WIDTH = 220;

interface MessageBubbleProps {
  message: TimelineMessage;
  isOwn: boolean;
  senderName?: string;
  onLongPress: () => void;
}

function DeliveryStatus({ message, isOwn }: Pick<MessageBubbleProps, 'message' | 'isOwn'>) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  const { operation, sentAt, deletedAt } = message;
  const color = tones.slate.text;
  if (operation?.error) {
    return (
      <View role="alert" style={styles.refusal}>
        <Metadata icon="alert-circle" label={t('chat.notSent')} color={tones.red.text} />
        <Text variant="metadata" color={colors.body}>
          {getErrorMessage(operation.error)}
        </Text>
      </View>
    );
  }
  if (operation) {
    const label = t(isOnline ? 'chat.sending' : 'chat.waitingForSignal');
    return <Metadata icon="time-outline" label={label} color={color} />;
  }
  const time = formatDate(sentAt, 'time');
  if (!isOwn || deletedAt) return <Text variant="metadata">{time}</Text>;
  return (
    <View accessible aria-label={t('chat.sentAt', { time })}>
      <Metadata icon="checkmark" label={time} color={color} />
    </View>
  );
}

export default function MessageBubble({
  message,
  isOwn,
  senderName,
  onLongPress,
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const openViewer = useMediaViewer();
  const { text, mediaUrl, deletedAt, operation } = message;
  const unsentProposal = operation?.args.messageCreate.rideProposal;

  return (
    <Touchable
      accessibilityHint={t('chat.messageHint')}
      onPress={mediaUrl ? () => openViewer([mediaUrl]) : undefined}
      onLongPress={() => onLongPress()}
      style={[styles.bubble, isOwn && !deletedAt && styles.own, !!mediaUrl && styles.withPhoto]}
    >
      {!!senderName && (
        <Text variant="label" color={tones.blue.text} numberOfLines={1}>
          {senderName}
        </Text>
      )}
      {!!mediaUrl && (
        <View role="img" aria-label={t('common.media.photo')}>
          <Photo url={mediaUrl} seed={message.id} style={styles.photo} />
        </View>
      )}
      {unsentProposal && (
        <>
          <Text variant="cardTitle">{t('chat.proposal.title')}</Text>
          <RideFacts ride={unsentProposal} color={colors.body} />
        </>
      )}
      {!!deletedAt && <Metadata icon="ban-outline" label={t('chat.deleted')} />}
      {!!text && (
        <Text isAuthored color={colors.heading}>
          {text}
        </Text>
      )}
      <DeliveryStatus message={message} isOwn={isOwn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  own: { borderColor: colors.accentBorder, backgroundColor: colors.accentTintStrong },
  refusal: { marginTop: spacing.xs },
  withPhoto: { width: PHOTO_WIDTH + 2 * spacing.md },
  photo: { aspectRatio: 4 / 3, marginVertical: spacing.xs, borderRadius: radii.thumbnail },
});
