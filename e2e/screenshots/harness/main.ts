// `npm run screenshots [-- filters]`
import { chromium, type Browser } from '@playwright/test';

import { AppDriver } from '../../support/AppDriver';
import { contextOptions, launchOptions } from '../../support/browserOptions';
import { startStack } from '../../support/startStack';
import { captureScene, type Capture, type Variant } from './captureScene';
import { selectScenes, VIEWPORTS, type SelectedScene } from './selection';
import { writeContactSheets } from './writeContactSheets';

const ACTION_TIMEOUT_MS = 20_000;

const totals = { captureCount: 0, errorCount: 0, findingCount: 0 };

/** Prints each audit finding once, with the captures that have it. */
function printFindings(sheetName: string, captures: Capture[]): void {
  for (const finding of new Set(captures.flatMap((capture) => capture.findings))) {
    const labels = captures
      .filter((capture) => capture.findings.includes(finding))
      .map((capture) => capture.label);
    console.log(`AUDIT ${sheetName} ${finding} [${labels.join(', ')}]`);
    totals.findingCount++;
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
    errors.forEach((error) => console.error(`ERROR ${sheetName} ${scene.name}: ${error}`));
    totals.captureCount += captures.length;
    totals.errorCount += errors.length;
  }
  await page.close();
  printFindings(sheetName, areaCaptures);
  console.log((await writeContactSheets(browser, sheetName, areaCaptures)).join('\n'));
}

async function captureVariant(browser: Browser, scenes: SelectedScene[], variant: Variant) {
  for (const area of new Set(scenes.map((scene) => scene.area))) {
    const areaScenes = scenes.filter((scene) => scene.area === area);
    await captureArea(browser, area, areaScenes, variant);
  }
}

async function captureScreenshots(filters: string[]): Promise<void> {
  const { scenes, languages, sizes } = await selectScenes(filters);
  const stopStack = await startStack({ needsWorker: false });
  const browser = await chromium.launch(launchOptions);
  const variants = sizes.flatMap((size) => languages.map((language) => ({ language, size })));
  // A scene spends much of its time waiting, so the variants run concurrently.
  await Promise.all(variants.map((variant) => captureVariant(browser, scenes, variant)));
  await Promise.all([browser.close(), stopStack()]);
  const { captureCount, errorCount, findingCount } = totals;
  console.log(`${captureCount} captures, ${errorCount} errors, ${findingCount} audit findings`);
  if (errorCount > 0) process.exitCode = 1;
}

captureScreenshots(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
