import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EventDetail } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import { useToast } from '../../components/overlays/ToastHost';
import PendingBadge from '../../components/PendingBadge';
import Row from '../../components/Row';
import { useRuntime } from '../../hooks/useRuntime';
import { useOperations } from '../../outbox/useOperations';
import { useAppSelector } from '../../stores/hooks';
import { getEventLink } from './presentation';

export default function EventFooter({ event }: { event: EventDetail }) {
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

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
