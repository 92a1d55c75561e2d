// `npm run dev`: prepares the database, then runs the whole stack until Ctrl-C.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { PassThrough } from 'node:stream';

import concurrently from 'concurrently';

import {
  apiUrl,
  databaseUrl,
  HOST,
  ports,
  previewUrl,
  pythonPath,
  serverDirectory,
} from './devEnvironment';
import { waitForUrl } from './waitForUrl';

const env = {
  ...process.env,
  DATABASE_URL: databaseUrl,
  API_PORT: String(ports.api),
  SMTP_PORT: String(ports.smtp),
  PYTHONUNBUFFERED: '1',
  VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
  // Metro needs no Expo account.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Returns the report of `dev.prepare`, which lists the test logins. */
function prepareDatabase(): string {
  console.log('Preparing the database...');
  const { status, stdout } = spawnSync(
    pythonPath,
    ['-m', 'dev.prepare', ...process.argv.slice(2)],
    {
      cwd: serverDirectory,
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
      encoding: 'utf8',
    },
  );
  if (status !== 0) process.exit(1);
  return stdout;
}

function describeServerProcess(name: string, moduleName: string) {
  return { name, command: `.venv/bin/python -m ${moduleName}`, cwd: serverDirectory, env };
}

async function printAddressesWhenReady(databaseReport: string): Promise<void> {
  await Promise.all([waitForUrl(`${apiUrl}/health/ready`), waitForUrl(previewUrl)]);
  console.log(`
Preview  ${previewUrl}  (shows the latest sign-in code)
API      ${apiUrl}  (reference at /docs)
Metro    http://${HOST}:${ports.metro}
SMTP     ${HOST}:${ports.smtp}

${databaseReport}
Ctrl-C stops everything.
`);
}

if (!existsSync(pythonPath)) {
  console.error('The server packages are missing. Run: poetry -C server install');
  process.exit(1);
}

const databaseReport = prepareDatabase();

// Each process gets SIGINT from both the terminal and concurrently, and some log a traceback.
const outputStream = new PassThrough();
outputStream.pipe(process.stdout);
process.once('SIGINT', () => outputStream.unpipe().resume());

const { result } = concurrently(
  [
    describeServerProcess('api', 'dev.api'),
    describeServerProcess('worker', 'dev.worker'),
    describeServerProcess('smtp', 'dev.smtp_sink'),
    { name: 'metro', command: `npm start --silent -- --port ${ports.metro}`, env },
    { name: 'preview', command: 'vite', env },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true, outputStream },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
printAddressesWhenReady(databaseReport).catch((error: Error) => console.error(error.message));
