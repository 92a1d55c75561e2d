import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

import type { Browser } from '@playwright/test';

import { OUTPUT_DIRECTORY, type Capture } from './captureScene';

/** One row, so that the text stays legible when a viewer scales the sheet to its window. */
const CAPTURES_PER_SHEET = 5;

const STYLE = `
  main { display: inline-flex; padding: 6px;
    background: #334155; color: white; font: bold 17px sans-serif; }
  figure { margin: 6px; }
  figcaption { margin-bottom: 4px; }
  img { display: block; }`;

function renderCapture({ label, path }: Capture): string {
  const source = `data:image/png;base64,${readFileSync(path, 'base64')}`;
  return `<figure><figcaption>${label}</figcaption><img src="${source}"></figure>`;
}

/** Replaces the numbered sheets of `name`, and returns their paths. */
export async function writeContactSheets(browser: Browser, name: string, captures: Capture[]) {
  readdirSync(OUTPUT_DIRECTORY)
    .filter((fileName) => fileName.startsWith(`${name}.`))
    .forEach((fileName) => rmSync(resolve(OUTPUT_DIRECTORY, fileName)));

  const page = await browser.newPage({ viewport: { width: 2100, height: 900 } });
  const paths: string[] = [];
  for (let index = 0; index < captures.length; index += CAPTURES_PER_SHEET) {
    const figures = captures.slice(index, index + CAPTURES_PER_SHEET).map(renderCapture);
    await page.setContent(`<style>${STYLE}</style><main>${figures.join('')}</main>`);
    const path = resolve(OUTPUT_DIRECTORY, `${name}.${paths.length + 1}.png`);
    await page.locator('main').screenshot({ path });
    paths.push(path);
  }
  await page.close();
  return paths;
}
