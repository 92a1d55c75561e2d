import fc from 'fast-check';

import { createCareRecord, createStable, freezeDate } from '../../../dev/testing/stable';
import vectors from '../../../server/tests/horses/due_vectors.json';
import { adjustNextDue, getDefaultNextDue, getNewCareValues } from './careValues';
import { addToDate, getDueTone, listDueItems } from './dueDates';

const SEEDED = { seed: 1 };
const dates = fc.integer({ min: 0, max: 40_000 }).map((days) => addToDate('1990-01-01', { days }));
const records = fc.uniqueArray(
  fc.record({
    type: fc.constantFrom('shoeing', 'deworming', 'vet'),
    date: dates,
    nextDue: fc.option(dates),
  }),
  { selector: ({ date }) => date, maxLength: 12 },
);

function listDueDates(fields) {
  const stable = createStable({ careRecords: fields.map(createCareRecord) });
  return listDueItems(stable).map(({ nextDue }) => nextDue);
}

afterEach(() => jest.useRealTimers());

it.each(vectors.defaultNextDue)('$name', ({ type, date, nextDue }) => {
  expect(getDefaultNextDue(type, date)).toBe(nextDue);
});

it.each(vectors.dueDates)('$name', (vector) => {
  expect(listDueDates(vector.records)).toEqual(vector.expected);
});

it('makes shoeing due 42 days after any date', () => {
  const property = fc.property(dates, (date) => {
    expect(Date.parse(getDefaultNextDue('shoeing', date)) - Date.parse(date)).toBe(42 * 86_400_000);
  });
  fc.assert(property, SEEDED);
});

it('derives the same due dates whatever the order of entry', () => {
  const property = fc.property(records, (fields) => {
    expect(listDueDates([...fields].reverse())).toEqual(listDueDates(fields));
  });
  fc.assert(property, SEEDED);
});

it('C7: dates a record added at 00:30 by the day in Israel', () => {
  freezeDate('2027-01-09T22:30:00Z');
  expect(getNewCareValues([])).toMatchObject({ date: '2027-01-10', nextDue: '2027-02-21' });
});

it.each([
  ['2027-01-09', 'red'],
  ['2027-01-10', 'amber'],
  ['2027-01-18', 'green'],
])('shows care due on %s as %s on 10 January', (nextDue, expectedTone) => {
  freezeDate('2027-01-09T22:30:00Z');
  expect(getDueTone(nextDue)).toBe(expectedTone);
});

describe('adjustNextDue', () => {
  const previous = { type: 'shoeing', date: '2027-01-10' };
  const earlier = { type: 'shoeing', date: '2027-01-03' };

  it('applies the default of a new type', () => {
    const current = { ...previous, type: 'deworming' };
    expect(adjustNextDue('2027-02-21', previous, current)).toBe('2027-04-10');
  });

  it('keeps an interval of 8 weeks when the date changes', () => {
    expect(adjustNextDue('2027-03-07', previous, earlier)).toBe('2027-02-28');
  });

  it('keeps a day that the user picked', () => {
    expect(adjustNextDue('2027-03-01', previous, earlier)).toBe('2027-03-01');
  });
});
