import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EmptyStateProps } from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SegmentedTabs from '../../components/SegmentedTabs';
import { useMe } from '../../hooks/useMe';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { coversDay, getCurrentMonth, getMonthRange, listSpans, shiftMonth } from './calendar';
import EventCard from './EventCard';
import EventFilterChips from './EventFilterChips';
import type { EventFilters } from './EventFilterChips';
import MonthCalendar from './MonthCalendar';

const MAX_PAGE_SIZE = 100;

function UpcomingEvents({ filters, empty }: { filters: EventFilters; empty: EmptyStateProps }) {
  const source = usePagedQuery('listEvents', filters);
  return (
    <List
      source={source}
      renderItem={(event) => <EventCard event={event} />}
      empty={empty}
      paddingTop={0}
    />
  );
}

function MonthEvents({ filters }: { filters: EventFilters }) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getCurrentMonth);
  const [day, setDay] = useState<string | null>(null);
  const source = usePagedQuery('listEvents', {
    ...filters,
    ...getMonthRange(month),
    limit: MAX_PAGE_SIZE,
  });
  const { items, loadMore, loadMoreError } = source;
  const spans = useMemo(() => listSpans(items ?? []), [items]);

  // The grid needs every page of the month, not only those that were scrolled to.
  useEffect(() => {
    if (!loadMoreError) loadMore?.();
  }, [loadMore, loadMoreError]);

  const handleMonthChange = (selectedMonth: string) => {
    setMonth(selectedMonth);
    setDay(null);
  };
  const wholeMonth = { label: t('events.calendar.wholeMonth'), onPress: () => setDay(null) };
  const nextMonth = {
    label: t('events.calendar.next'),
    onPress: () => handleMonthChange(shiftMonth(month, 1)),
  };

  const header = (
    <View style={styles.header}>
      <MonthCalendar
        month={month}
        spans={spans}
        selectedDay={day}
        onMonthChange={handleMonthChange}
        onDayPress={(pressed) => setDay(pressed === day ? null : pressed)}
      />
      <Section
        title={day ? formatDate(day, 'weekdayDayMonth') : t('events.calendar.monthEvents')}
        action={day ? wholeMonth : undefined}
      />
    </View>
  );
  const shownSpans = day ? spans.filter((span) => coversDay(span, day)) : spans;
  return (
    <List
      source={{ ...source, items: items && shownSpans.map(({ event }) => event) }}
      header={header}
      renderItem={(event) => <EventCard event={event} />}
      empty={{
        icon: 'calendar-outline',
        title: t(day ? 'events.calendar.emptyDay' : 'events.calendar.emptyMonth'),
        message: t('events.calendar.emptyMessage'),
        action: day ? wholeMonth : nextMonth,
        isIllustrated: false,
      }}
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

const styles = StyleSheet.create({
  header: { gap: spacing.gutter },
});
