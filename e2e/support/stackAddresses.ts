// Browser tests have their own stack, so that they can run beside `npm run dev`.
import { join } from 'node:path';

import {
  databaseUrl,
  HOST,
  ports,
  stateDirectory as devStateDirectory,
} from '../../dev/scripts/devEnvironment';

const PORT_OFFSET = 10;

function appendToDatabaseName(url: string, suffix: string): string {
  const parsed = new URL(url);
  parsed.pathname += suffix;
  return parsed.href;
}

export const stackVariables = {
  DATABASE_URL: appendToDatabaseName(databaseUrl, '_e2e'),
  API_PORT: String(ports.api + PORT_OFFSET),
  PREVIEW_PORT: String(ports.preview + PORT_OFFSET),
  SMTP_PORT: String(ports.smtp + PORT_OFFSET),
  STATE_DIR: join(devStateDirectory, 'e2e'),
};

export const apiUrl = `http://${HOST}:${stackVariables.API_PORT}`;
export const previewUrl = `http://${HOST}:${stackVariables.PREVIEW_PORT}`;
