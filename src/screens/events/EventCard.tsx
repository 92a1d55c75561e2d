import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventSummary } from '../../api/generated/endpoints';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Metadata from '../../components/Metadata';
import Photo from '../../components/Photo';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useOperations } from '../../outbox/useOperations';
import { colors, radii, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import EventBadges from './EventBadges';
import { applyInterest } from './interest';
import { describeDates } from './presentation';

interface EventCardProps {
  event: EventSummary;
  /** Opens the event by default. */
  onPress?: () => void;
}

function EventCard({ event, onPress }: EventCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isInterested } = applyInterest(event, useOperations('setEventInterest'));
  const isNarrow = useIsNarrowLayout();
  const details = (
    <>
      <Metadata icon="time-outline" label={describeDates(event)} />
      <Metadata icon="location-outline" label={event.venue} />
    </>
  );
  return (
    <Card onPress={onPress ?? (() => navigation.navigate('EventDetail', { eventId: event.id }))}>
      <Row gap={spacing.md}>
        <View aria-hidden style={styles.thumbnail}>
          <Photo url={event.imageUrl} region={event.region} seed={event.id} style={styles.photo} />
          <View style={styles.date}>
            <Text variant="section" maxFontSizeMultiplier={1} style={styles.day}>
              {formatDate(event.startsAt, 'day')}
            </Text>
            <Text variant="badge" maxFontSizeMultiplier={1}>
              {formatDate(event.startsAt, 'shortMonth')}
            </Text>
          </View>
        </View>
        <View style={styles.texts}>
          <EventBadges event={event}>
            {isInterested && <Badge icon="star" label={t('events.interested')} />}
          </EventBadges>
          <Text variant="cardTitle" numberOfLines={2}>
            {event.title}
          </Text>
          {!isNarrow && details}
        </View>
      </Row>
      {isNarrow && <View style={styles.detailsBelow}>{details}</View>}
    </Card>
  );
}

export default memo(EventCard);

const styles = StyleSheet.create({
  thumbnail: { alignSelf: 'flex-start' },
  photo: { width: 92, height: 92, borderRadius: radii.thumbnail },
  date: {
    position: 'absolute',
    top: spacing.xs,
    start: spacing.xs,
    minWidth: 34,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.thumbnail - 2,
    backgroundColor: colors.card,
  },
  day: { marginBottom: -6 },
  texts: { flex: 1, gap: 2 },
  detailsBelow: { marginTop: spacing.sm, gap: 2 },
});
