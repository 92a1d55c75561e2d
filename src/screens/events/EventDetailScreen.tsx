import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetEventQuery } from '../../api/generated/endpoints';
import type { EventDetail } from '../../api/generated/endpoints';
import HeroScreen from '../../components/HeroScreen';
import Photo from '../../components/Photo';
import PublicationActions from '../../components/publishing/PublicationActions';
import QueryScreen from '../../components/QueryScreen';
import type { RootScreenProps } from '../../navigation/types';
import { useOperations } from '../../outbox/useOperations';
import EventContent from './EventContent';
import EventFooter from './EventFooter';
import { applyInterest } from './interest';
import { describeSchedule, getEventLink, hasEnded } from './presentation';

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
            isPublished={!!event.publishedAt}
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
