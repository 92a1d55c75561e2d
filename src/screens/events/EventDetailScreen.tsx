import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetEventQuery } from '../../api/generated/endpoints';
import type { EventDetail } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import HeroScreen from '../../components/HeroScreen';
import { useToast } from '../../components/overlays/ToastHost';
import PendingBadge from '../../components/PendingBadge';
import Photo from '../../components/Photo';
import PublicationActions from '../../components/publishing/PublicationActions';
import QueryScreen from '../../components/QueryScreen';
import Row from '../../components/Row';
import { LINK_PREFIX } from '../../config/links';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { useOperations } from '../../outbox/useOperations';
import { useAppSelector } from '../../stores/hooks';
import EventContent from './EventContent';
import { applyInterest } from './interest';
import { describeSchedule, hasEnded } from './presentation';

function getEventLink({ id }: EventDetail): string {
  return `${LINK_PREFIX}events/${id}`;
}

function EventFooter({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { device, outbox } = useRuntime();
  const toast = useToast();
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  const unsent = useOperations('setEventInterest').find(({ entityId }) => entityId === event.id);

  const handleInterest = () =>
    outbox
      .enqueue(
        {
          endpoint: 'setEventInterest',
          args: { eventId: event.id, eventInterestUpdate: { isInterested: !event.isInterested } },
          entityId: event.id,
          title: event.title,
        },
        unsent?.error ? unsent.id : undefined,
      )
      .catch(toast.showError);

  const handleAddToCalendar = () =>
    device.calendar
      .addEvent({
        title: event.title,
        startsAt: new Date(event.startsAt),
        endsAt: new Date(event.endsAt),
        location: event.venue,
        notes: `${event.description}\n${getEventLink(event)}`.trim(),
      })
      .catch(() => toast.show(t('events.detail.calendarFailed'), 'error'));

  return (
    <>
      {unsent && (!isOnline || unsent.error) && <PendingBadge operation={unsent} />}
      <Row wraps>
        <Button
          label={t(event.isInterested ? 'events.detail.marked' : 'events.interested')}
          icon={event.isInterested ? 'star' : 'star-outline'}
          variant={event.isInterested ? 'dark' : 'primary'}
          onPress={handleInterest}
          style={styles.button}
        />
        <Button
          label={t('events.detail.addToCalendar')}
          icon="calendar-outline"
          variant="outline"
          onPress={handleAddToCalendar}
          style={styles.button}
        />
      </Row>
    </>
  );
}

export default function EventDetailScreen({ route, navigation }: RootScreenProps<'EventDetail'>) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const query = useGetEventQuery({ eventId });
  const operations = useOperations('setEventInterest');

  const renderEvent = (event: EventDetail) => {
    const { title, subtitle } = describeSchedule(event);
    return (
      <HeroScreen
        title={event.title}
        hero={
          <Photo
            url={event.imageUrl}
            size="original"
            region={event.region}
            seed={event.id}
            style={StyleSheet.absoluteFill}
          />
        }
        actions={
          <PublicationActions
            shareLines={[event.title, title, subtitle, event.venue, getEventLink(event)]}
            onEdit={() => navigation.navigate('EventForm', { eventId })}
          />
        }
        footer={!!event.publishedAt && !hasEnded(event) && <EventFooter event={event} />}
        onRefresh={query.refetch}
      >
        <EventContent event={event} />
      </HeroScreen>
    );
  };

  return (
    <QueryScreen query={query} title={t('events.detail.title')}>
      {(event) => renderEvent(applyInterest(event, operations))}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
