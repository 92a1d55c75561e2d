// The addresses and directories of the development stack. Run its users from the project root.
import { resolve } from 'node:path';

export const HOST = '127.0.0.1';

export const ports = {
  api: Number(process.env.API_PORT ?? 8000),
  preview: Number(process.env.PREVIEW_PORT ?? 5173),
  smtp: Number(process.env.SMTP_PORT ?? 1025),
  metro: Number(process.env.METRO_PORT ?? 8081),
};

export const apiUrl = `http://${HOST}:${ports.api}`;
export const previewUrl = `http://${HOST}:${ports.preview}`;
export const databaseUrl = process.env.DATABASE_URL ?? 'postgresql://localhost:5432/dahara';
export const dataDirectory = resolve(process.env.DATA_DIR ?? '../shared');
export const stateDirectory = resolve(process.env.STATE_DIR ?? '.dev');

export const serverDirectory = resolve('server');
export const pythonPath = resolve(serverDirectory, '.venv/bin/python');
