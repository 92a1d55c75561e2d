import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import { useMe } from '../../hooks/useMe';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RootScreenProps } from '../../navigation/types';
import EventCard from './EventCard';
import EventFilterChips from './EventFilterChips';
import type { EventFilters } from './EventFilterChips';
import MonthEvents from './MonthEvents';

function UpcomingEvents({ filters, empty }: { filters: EventFilters; empty: EmptyStateProps }) {
  const source = usePagedQuery('listEvents', filters);
  return (
    <List
      // A new filter starts at the top.
      key={JSON.stringify(filters)}
      source={source}
      renderItem={(event) => <EventCard event={event} />}
      empty={empty}
      paddingTop={0}
    />
  );
}

export default function EventsScreen({ navigation }: RootScreenProps<'Events'>) {
  const { t } = useTranslation();
  const isEditor = useMe()?.isEditor;
  const [view, setView] = useState<'list' | 'calendar'>('list');
  const [filters, setFilters] = useState<EventFilters>({});

  const empty: EmptyStateProps = Object.values(filters).some(Boolean)
    ? {
        icon: 'options-outline',
        title: t('events.noMatch.title'),
        message: t(`events.noMatch.${filters.onlyInterested ? 'interestedMessage' : 'message'}`),
        action: { label: t('events.noMatch.action'), onPress: () => setFilters({}) },
      }
    : {
        icon: 'calendar-outline',
        title: t('events.empty.title'),
        message: t('events.empty.message'),
        action: isEditor
          ? { label: t('events.editor.create'), onPress: () => navigation.navigate('EventForm') }
          : {
              label: t('events.empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Community' }),
            },
      };

  return (
    <Screen
      title={t('events.title')}
      actions={
        isEditor && (
          <IconButton
            icon="create-outline"
            label={t('events.editor.title')}
            onPress={() => navigation.navigate('EditorEvents')}
          />
        )
      }
    >
      <SegmentedTabs
        tabs={[
          { value: 'list', label: t('events.views.list') },
          { value: 'calendar', label: t('events.views.calendar') },
        ]}
        value={view}
        onChange={setView}
      />
      <EventFilterChips filters={filters} onChange={setFilters} />
      {view === 'list' ? (
        <UpcomingEvents filters={filters} empty={empty} />
      ) : (
        <MonthEvents filters={filters} />
      )}
    </Screen>
  );
}
