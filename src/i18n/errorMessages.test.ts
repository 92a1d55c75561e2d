import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AREAS } from './areas';

const SERVER_DIRECTORY = join(__dirname, '../../server/dahara');
const ERROR_CLASSES =
  '(?:Api|Unauthorized|Forbidden|Conflict|TooLarge|InvalidInput|RateLimit|Unavailable)Error';
const COMPUTED_ARGUMENTS = ['code', 'error_code', 'f"{kind}_too_large"'];
// The codes that no literal argument names.
const COMPUTED_CODES = [
  'gpx_is_kml',
  'gpx_invalid',
  'photo_too_large',
  'video_too_large',
  'server_error',
];

const serverSource = readdirSync(SERVER_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith('.py'))
  .map((path) => readFileSync(join(SERVER_DIRECTORY, path), 'utf8'))
  .join('\n');

function listMatches(pattern) {
  const matches = serverSource.matchAll(new RegExp(pattern, 'g'));
  return [...new Set([...matches].map(([, group]) => group))].sort();
}

it('finds no computed error code in the server besides the known ones', () => {
  const computedArguments = listMatches(`(?<!class )\\b${ERROR_CLASSES}\\(\\s*([^"\\s][^,]*),`);

  expect(computedArguments).toEqual(COMPUTED_ARGUMENTS);
});

it.each(['en', 'he'])('translates every error code of the server into %s', (language) => {
  const literalCodes = listMatches(`(?:(?:${ERROR_CLASSES}|__init__)\\(\\s*|error_code=)"(\\w+)"`);
  const translations = Object.assign(
    {},
    ...Object.values(AREAS).map((area) => area[language].errors),
  );

  expect(literalCodes).toEqual(
    expect.arrayContaining(['not_found', 'last_admin', 'too_many_flags']),
  );
  expect([...literalCodes, ...COMPUTED_CODES].filter((code) => !translations[code])).toEqual([]);
});
