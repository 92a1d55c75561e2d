import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

import { pythonPath, serverDirectory } from '../../dev/scripts/devEnvironment';
import { waitForUrl } from '../../dev/scripts/waitForUrl';
import { apiUrl, previewUrl, stackVariables } from './stackAddresses';

const VITE_PATH = resolve('node_modules/.bin/vite');

const env = {
  ...process.env,
  ...stackVariables,
  // Many tests sign in to the same demo accounts.
  CODES_PER_DESTINATION_PER_HOUR: '10000',
  VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
};

const children = new Set<ChildProcess>();

/** Resolves when the process exits with status 0 or is stopped. Only its stderr is shown. */
async function runProcess(command: string, args: string[], cwd?: string): Promise<void> {
  const child = spawn(command, args, { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] });
  children.add(child);
  const [status] = await once(child, 'exit');
  children.delete(child);
  if (status !== 0 && !child.killed) {
    throw new Error(`${command} ${args.join(' ')} exited with status ${status}`);
  }
}

function runPython(moduleName: string, ...args: string[]): Promise<void> {
  return runProcess(pythonPath, ['-m', moduleName, ...args], serverDirectory);
}

async function startServer(needsWorker: boolean): Promise<void> {
  await runPython('dev.prepare', ...(process.env.E2E_KEEP_DATA ? [] : ['--reset']));
  const moduleNames = ['dev.api', 'dev.smtp_sink'];
  if (needsWorker) moduleNames.push('dev.worker');
  const exits = moduleNames.map((moduleName) => runPython(moduleName));
  await Promise.race([waitForUrl(`${apiUrl}/health/ready`), ...exits]);
}

// A build costs less than the dev server, which serves hundreds of modules to each new context.
async function startPreview(): Promise<void> {
  await runProcess(VITE_PATH, ['build']);
  await Promise.race([waitForUrl(previewUrl), runProcess(VITE_PATH, ['preview'])]);
}

async function stopStack(): Promise<void> {
  await Promise.all([...children].map((child) => child.kill() && once(child, 'exit')));
}

/** Starts the server on demo data and a build of the preview. Returns the function that stops them. */
export async function startStack({
  needsWorker,
}: {
  needsWorker: boolean;
}): Promise<() => Promise<void>> {
  // Runs after a failed start too.
  process.once('exit', () => void stopStack());
  await Promise.all([startServer(needsWorker), startPreview()]);
  return stopStack;
}
