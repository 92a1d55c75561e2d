import { buildFileName } from './fileNames';

it.each([
  ['<נחל> & "הר"', 'נחל-הר.gpx'],
  ['../../outbox/1.json', 'outbox-1-json.gpx'],
  ['🐴', 'Dahara.gpx'],
  ['a'.repeat(100), `${'a'.repeat(60)}.gpx`],
])('turns the title %s into a safe file name', (title, expectedName) => {
  expect(buildFileName(title, 'gpx')).toBe(expectedName);
});
