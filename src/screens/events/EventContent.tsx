import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetail } from '../../api/generated/endpoints';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Text from '../../components/Text';
import TrackMap from '../../components/TrackMap';
import { useNavigateToPlace } from '../../hooks/useNavigateToPlace';
import type { MapMarker } from '../../services/map';
import { spacing } from '../../theme';
import EventBadges from './EventBadges';
import { describeSchedule } from './presentation';

/** The sections under the photo, in the detail and in the editor's preview. */
export default function EventContent({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const navigateToPlace = useNavigateToPlace();
  const { id, lat, lng, venue, interestedCount } = event;
  const markers = useMemo<MapMarker[]>(() => [{ id, kind: 'event', lat, lng }], [id, lat, lng]);
  const navigateToVenue = () => navigateToPlace({ lat, lng, label: venue });
  return (
    <>
      <View style={styles.summary}>
        <EventBadges event={event} />
        <Text variant="title" role="heading">
          {event.title}
        </Text>
        <View>
          <ListRow
            {...describeSchedule(event)}
            leading={<IconTile icon="calendar-outline" tone="amber" />}
          />
          <ListRow
            title={venue}
            subtitle={t(`common.regions.${event.region}`)}
            leading={<IconTile icon="location-outline" tone="green" />}
            onPress={navigateToVenue}
          />
          <ListRow
            title={
              interestedCount > 0
                ? t('events.detail.interestedCount', { count: interestedCount })
                : t('events.detail.noInterest')
            }
            subtitle={event.isInterested ? t('events.detail.includingYou') : undefined}
            leading={<IconTile icon="people-outline" tone="blue" />}
            hasDivider={false}
          />
        </View>
      </View>
      {!!event.description && (
        <Section title={t('events.fields.description')}>
          <Text selectable isAuthored>
            {event.description}
          </Text>
        </Section>
      )}
      <Section
        title={t('events.detail.directions')}
        action={{ label: t('common.actions.navigate'), onPress: navigateToVenue }}
      >
        <TrackMap track={null} title={venue} markers={markers} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
