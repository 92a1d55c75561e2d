import { getDialableNumber, normalizeBusinessPhone } from './businessPhones';

it.each([
  ['*3639', '*3639'],
  ['\u200f3639*', '*3639'],
  ['1-700-123-456', '+9721700123456'],
  ['050-234-5678', '+972502345678'],
  ['*36', null],
])('T5: normalises %s to %s', (text, expected) => {
  expect(normalizeBusinessPhone(text)).toBe(expected);
});

it.each([
  ['+9721700123456', '1700123456'],
  ['+972502345678', '+972502345678'],
])('T5: dials %s as %s', (phone, expected) => {
  expect(getDialableNumber(phone)).toBe(expected);
});
