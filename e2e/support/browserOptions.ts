import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { HOST } from '../../dev/scripts/devEnvironment';
import { previewUrl } from './stackAddresses';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))).find(
      existsSync,
    );
  if (!path) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return path;
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    // The map needs WebGL, and a CI machine has no GPU.
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    // Keeps everything but the map off the emulated GPU.
    '--disable-gpu-compositing',
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
  ],
};

export const contextOptions = {
  baseURL: previewUrl,
  viewport: { width: 390, height: 844 },
  locale: 'he-IL',
  timezoneId: 'Asia/Jerusalem',
} satisfies BrowserContextOptions;
