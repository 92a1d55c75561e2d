// `npm run dev`: prepares the database, then runs the whole stack until Ctrl-C.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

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
  // Metro needs no Expo account, and must not rewrite tsconfig.json.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Also prints the test logins, or the reason why the database is unusable. */
function prepareDatabase(): void {
  const { status } = spawnSync(pythonPath, ['-m', 'dev.prepare', ...process.argv.slice(2)], {
    cwd: serverDirectory,
    env,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

function describeServerProcess(name: string, moduleName: string) {
  return { name, command: `.venv/bin/python -m ${moduleName}`, cwd: serverDirectory, env };
}

async function printAddressesWhenReady(): Promise<void> {
  await Promise.all([waitForUrl(`${apiUrl}/health/ready`), waitForUrl(previewUrl)]);
  console.log(`
  Preview  ${previewUrl}  (shows the latest sign-in code)
  API      ${apiUrl}  (reference at /docs)
  Metro    http://${HOST}:${ports.metro}
  SMTP     ${HOST}:${ports.smtp}

  Ctrl-C stops everything.
`);
}

if (!existsSync(pythonPath)) {
  console.error('The server packages are missing. Run: poetry -C server install');
  process.exit(1);
}

prepareDatabase();

const { result } = concurrently(
  [
    describeServerProcess('api', 'dev.api'),
    describeServerProcess('worker', 'dev.worker'),
    describeServerProcess('smtp', 'dev.smtp_sink'),
    { name: 'metro', command: `expo start --dev-client --port ${ports.metro}`, env },
    { name: 'preview', command: 'vite', env },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
printAddressesWhenReady().catch((error: Error) => console.error(error.message));
