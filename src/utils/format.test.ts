import { i18n } from '../i18n';
import { formatCount, joinDetails } from './format';

it.each([
  ['en', ['נועה', '12:00', 'יואב'], '\u2068נועה\u2069 · 12:00 · \u2068יואב\u2069'],
  ['he', ['Luna', '3 ק״מ'], '\u2068Luna\u2069 · 3 ק״מ'],
])('isolates the parts whose direction is not that of %s', async (language, parts, expected) => {
  await i18n.changeLanguage(language);
  expect(joinDetails(...parts)).toBe(expected);
});

it('leaves the only present part unchanged', async () => {
  await i18n.changeLanguage('en');
  expect(joinDetails(null, 'נועה', false)).toBe('נועה');
});

it.each([
  [99, '99'],
  [100, '\u206699+\u2069'],
])('formats the count %d as %j', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});
