import { startRuntime } from '../../../dev/testing/startRuntime';
import { priceSchema } from './numberSchemas';

beforeEach(() => startRuntime());

it.each([
  ['12,500', 12500],
  ['₪12500', 12500],
  ['\u200f12 500 ש״ח', 12500],
  ['0', 0],
  ['1,000,000', 1000000],
])('T4: reads the price %s', (text, expected) => {
  expect(priceSchema.parse(text)).toBe(expected);
});

it.each(['12.5', '12,5', '12.500', '-5', '12k', '₪'])('T4: refuses %s with the reason', (text) => {
  expect(priceSchema.safeParse(text).error.issues.map(({ message }) => message)).toEqual([
    'Enter whole shekels with no decimal point, such as 12,500',
  ]);
});

it('names the range for a price above a million', () => {
  expect(priceSchema.safeParse('1000001').error.issues[0].message).toBe('From 0 to 1,000,000');
});
