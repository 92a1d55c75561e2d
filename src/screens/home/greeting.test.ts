import { getDayPeriod, getFirstName } from './greeting';

it.each([
  ['2027-01-10T03:00:00Z', 'morning'],
  ['2027-01-10T10:00:00Z', 'afternoon'],
  ['2027-07-10T14:00:00Z', 'evening'],
  ['2027-01-10T22:30:00Z', 'night'],
])('greets by the time in Israel at %s', (instant, expected) => {
  expect(getDayPeriod(new Date(instant))).toBe(expected);
});

it.each([
  ['נועה ברק', 'נועה'],
  ['ד״ר מיכל רוזן', 'מיכל'],
  ['ג׳ורג׳ חדאד', 'ג׳ורג׳'],
])('greets %s by the first name', (displayName, expected) => {
  expect(getFirstName(displayName)).toBe(expected);
});
