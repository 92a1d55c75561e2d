import { getEventDays, getMonthRange, listWeeks, packRows, shiftMonth } from './calendar';

it('starts each week on Sunday', () => {
  expect(listWeeks('2027-01').map(([sunday]) => sunday)).toEqual([
    '2026-12-27',
    '2027-01-03',
    '2027-01-10',
    '2027-01-17',
    '2027-01-24',
    '2027-01-31',
  ]);
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ fromDate: '2028-02-01', toDate: '2028-02-29' });
});

it('moves from January back to December', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it('dates an event in Israel time', () => {
  const event = { startsAt: '2027-01-09T22:30:00Z', endsAt: '2027-01-10T10:00:00Z' };
  expect(getEventDays(event).firstDay).toBe('2027-01-10');
});

it('excludes the day that begins as an event ends', () => {
  const event = { startsAt: '2027-01-10T10:00:00Z', endsAt: '2027-01-11T22:00:00Z' };
  expect(getEventDays(event).lastDay).toBe('2027-01-11');
});

it('puts each event in the first row that is free on its days', () => {
  const rows = packRows([
    { event: 'long', firstDay: '2027-01-01', lastDay: '2027-01-03' },
    { event: 'overlapping', firstDay: '2027-01-03', lastDay: '2027-01-03' },
    { event: 'later', firstDay: '2027-01-04', lastDay: '2027-01-04' },
  ]);
  expect(rows.map((row) => row.map(({ event }) => event))).toEqual([
    ['long', 'later'],
    ['overlapping'],
  ]);
});
