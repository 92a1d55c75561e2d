import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventSummary } from '../../api/generated/endpoints';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { formatDate, toIsraelDate } from '../../utils/dates';
import { isolateLtr } from '../../utils/format';
import { coversDay, listWeeks, packRows, shiftMonth } from './calendar';
import type { EventSpan } from './calendar';
import { TYPE_TONES } from './presentation';

const MAX_BAR_COUNT = 3;
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

type Span = EventSpan<EventSummary>;

interface DayCellProps {
  day: string;
  /** The month's packed rows. An event keeps its row, so its bar is continuous across days. */
  rows: Span[][];
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ day, rows, isSelected, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const spans = rows.map((row) => row.find((span) => coversDay(span, day)));
  const count = spans.filter(Boolean).length;
  const overflowCount = spans.slice(MAX_BAR_COUNT).filter(Boolean).length;
  const date = formatDate(day, 'weekdayDayMonth');
  return (
    <Touchable
      aria-label={count > 0 ? t('events.calendar.day', { date, count }) : date}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[styles.disc, day === toIsraelDate() && styles.today, isSelected && styles.selected]}
      >
        <Text
          variant={count > 0 ? 'cardTitle' : 'body'}
          color={count > 0 || isSelected ? colors.heading : colors.secondary}
          maxFontSizeMultiplier={1.2}
        >
          {formatDate(day, 'day')}
        </Text>
      </View>
      {spans.slice(0, MAX_BAR_COUNT).map((span, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            span && { backgroundColor: tones[TYPE_TONES[span.event.type]].text },
            span?.firstDay === day && styles.barStart,
            span?.lastDay === day && styles.barEnd,
          ]}
        />
      ))}
      {overflowCount > 0 && (
        <Text variant="badge" isCentered maxFontSizeMultiplier={1}>
          {isolateLtr(`+${overflowCount}`)}
        </Text>
      )}
    </Touchable>
  );
}

interface MonthGridProps {
  month: string;
  spans: Span[];
  selectedDay: string | null;
  onDayPress: (day: string) => void;
}

function MonthGrid({ month, spans, selectedDay, onDayPress }: MonthGridProps) {
  const { t } = useTranslation();
  const rows = packRows(spans);
  return (
    <>
      <Row aria-hidden gap={0}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="metadata"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.fill}
          >
            {t(`events.calendar.weekdays.${weekday}`)}
          </Text>
        ))}
      </Row>
      {listWeeks(month).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) =>
            day.startsWith(month) ? (
              <DayCell
                key={day}
                day={day}
                rows={rows}
                isSelected={day === selectedDay}
                onPress={() => onDayPress(day)}
              />
            ) : (
              <View key={day} style={styles.fill} />
            ),
          )}
        </View>
      ))}
    </>
  );
}

interface MonthCalendarProps extends MonthGridProps {
  isGridHidden: boolean;
  onMonthChange: (month: string) => void;
}

export default function MonthCalendar(props: MonthCalendarProps) {
  const { month, isGridHidden, onMonthChange, ...gridProps } = props;
  const { t } = useTranslation();
  return (
    <Card isFlush style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('events.calendar.previous')}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <Text variant="section" role="heading" aria-live="polite" isCentered style={styles.fill}>
          {formatDate(`${month}-01`, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('events.calendar.next')}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </Row>
      {!isGridHidden && <MonthGrid {...gridProps} month={month} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  fill: { flex: 1 },
  week: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider },
  cell: { flex: 1, minHeight: sizes.touchTarget, gap: 2, paddingVertical: 2 },
  disc: {
    width: 28,
    height: 28,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  today: { borderWidth: 2, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  bar: { height: 4 },
  barStart: { marginStart: spacing.sm, borderTopStartRadius: 2, borderBottomStartRadius: 2 },
  barEnd: { marginEnd: spacing.sm, borderTopEndRadius: 2, borderBottomEndRadius: 2 },
});
