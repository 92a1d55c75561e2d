import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import List from '../../components/List';
import Section from '../../components/Section';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { coversDay, getCurrentMonth, getMonthRange, listSpans, shiftMonth } from './calendar';
import EventCard from './EventCard';
import type { EventFilters } from './EventFilterChips';
import MonthCalendar from './MonthCalendar';

const MAX_PAGE_SIZE = 100;

export default function MonthEvents({ filters }: { filters: EventFilters }) {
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

  // A grid with no bars would read as a month with no events, and push the error out of view.
  const hasFailed = !items && !!source.error;
  const header = (
    <View style={styles.header}>
      <MonthCalendar
        month={month}
        spans={spans}
        selectedDay={day}
        isGridHidden={hasFailed}
        onMonthChange={handleMonthChange}
        onDayPress={(pressed) => setDay(pressed === day ? null : pressed)}
      />
      {!hasFailed && (
        <Section
          title={day ? formatDate(day, 'weekdayDayMonth') : t('events.calendar.monthEvents')}
          action={day ? wholeMonth : undefined}
        />
      )}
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

const styles = StyleSheet.create({
  header: { gap: spacing.gutter },
});
