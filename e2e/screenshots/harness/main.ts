// `npm run screenshots [-- filters]`
import { chromium, type Browser } from '@playwright/test';

import { AppDriver } from '../../support/AppDriver';
import { contextOptions, launchOptions } from '../../support/browserOptions';
import { startStack } from '../../support/startStack';
import { captureScene, type Capture, type Variant } from './captureScene';
import { selectScenes, VIEWPORTS, type SelectedScene } from './selection';
import { writeContactSheets } from './writeContactSheets';

const ACTION_TIMEOUT_MS = 10_000;

/** Prints each audit finding once, with the captures that have it. */
function printFindings(sheetName: string, captures: Capture[]): void {
  for (const finding of new Set(captures.flatMap((capture) => capture.findings))) {
    const labels = captures
      .filter((capture) => capture.findings.includes(finding))
      .map((capture) => capture.label);
    console.log(`AUDIT ${sheetName} ${finding} [${labels.join(', ')}]`);
  }
}

async function captureArea(
  browser: Browser,
  area: string,
  scenes: SelectedScene[],
  variant: Variant,
) {
  const page = await browser.newPage({ ...contextOptions, viewport: VIEWPORTS[variant.size] });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const app = new AppDriver(page);
  const sheetName = `${area}.${variant.language}.${variant.size}`;
  const areaCaptures: Capture[] = [];
  for (const scene of scenes) {
    const { captures, errors } = await captureScene(app, scene, variant);
    areaCaptures.push(...captures);
    for (const error of errors) {
      console.error(`${sheetName} ${scene.name}: ${error}`);
      process.exitCode = 1;
    }
  }
  await page.close();
  printFindings(sheetName, areaCaptures);
  console.log((await writeContactSheets(browser, sheetName, areaCaptures)).join('\n'));
}

async function captureScreenshots(filters: string[]): Promise<void> {
  const { scenes, languages, sizes } = await selectScenes(filters);
  const stopStack = await startStack({ needsWorker: false });
  const browser = await chromium.launch(launchOptions);
  for (const area of new Set(scenes.map((scene) => scene.area))) {
    const areaScenes = scenes.filter((scene) => scene.area === area);
    for (const size of sizes) {
      // A scene spends much of its time waiting, so the languages run side by side.
      await Promise.all(
        languages.map((language) => captureArea(browser, area, areaScenes, { language, size })),
      );
    }
  }
  await Promise.all([browser.close(), stopStack()]);
}

captureScreenshots(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
