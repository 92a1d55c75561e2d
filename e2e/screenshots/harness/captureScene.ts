import { resolve } from 'node:path';

import type { Page } from '@playwright/test';

import type { Language } from '../../../src/i18n';
import { createAccount, createEmail, signInAccount, type Account } from '../../support/ApiClient';
import type { AppDriver } from '../../support/AppDriver';
import { previewUrl } from '../../support/stackAddresses';
import { interceptReads } from './interceptReads';
import { LARGE_TEXT_STATES, type SceneState } from './scene';
import type { SelectedScene, Size } from './selection';

export const OUTPUT_DIRECTORY = resolve('screenshots');

const DEFAULT_LOGIN = 'noa@example.com';
/** The states that follow one another on a single load. */
const LOADED_STATES: SceneState[] = ['loaded', 'offline', 'scrolled', ...LARGE_TEXT_STATES];
const LARGE_FONT_SCALE = 1.5;
const SKELETON_DELAY_MS = 600;

export interface Variant {
  language: Language;
  size: Size;
}

export interface Capture {
  label: string;
  path: string;
  findings: string[];
}

function getAccount(
  { account = DEFAULT_LOGIN }: SelectedScene,
  state: SceneState,
): Promise<Account> {
  if (account === 'noProfile') return signInAccount(createEmail());
  const isNew = account === 'new' || (state === 'empty' && account === DEFAULT_LOGIN);
  if (isNew) return createAccount();
  return signInAccount(account === 'signedOut' ? DEFAULT_LOGIN : account);
}

/** Returns the page to a first launch, and keeps the browser's caches of code and images. */
async function clearAppData(page: Page): Promise<void> {
  // The app must not be running, or it would write its state again.
  await page.goto('/blank.html');
  await page.evaluate(() => sessionStorage.clear());
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: previewUrl,
    storageTypes: 'indexeddb,local_storage',
  });
  await session.detach();
}

async function openScene(
  app: AppDriver,
  scene: SelectedScene,
  state: SceneState,
  language: Language,
) {
  const [account] = await Promise.all([getAccount(scene, state), clearAppData(app.page)]);
  await interceptReads(app.page, state);
  await app.launch();
  await app.setLanguage(language);
  if (scene.account !== 'signedOut') await app.signIn(account);
  const pressKey = async (key: string, values?: Record<string, unknown>) =>
    app.press(await app.translate(key, values));
  await scene.open({ app, api: account.api, me: account.me, pressKey });
  await (state === 'loading' ? app.page.waitForTimeout(SKELETON_DELAY_MS) : app.waitUntilIdle());
}

async function scrollContent(page: Page, edge: 'start' | 'end'): Promise<void> {
  await page.evaluate((isToEnd) => {
    for (const element of document.querySelectorAll('div')) {
      const isScrollable = /auto|scroll/.test(getComputedStyle(element).overflowY);
      if (isScrollable) element.scrollTop = isToEnd ? element.scrollHeight : 0;
    }
  }, edge === 'end');
}

function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(() => window.preview?.waitForStableLayout());
}

async function enlargeText(page: Page): Promise<void> {
  await page.evaluate((scale) => window.preview?.reportFontScale(scale), LARGE_FONT_SCALE);
  // A layout that depends on the scale can mount new text.
  await waitForStableLayout(page);
  await page.evaluate((scale) => window.preview?.scaleText(scale), LARGE_FONT_SCALE);
  await waitForStableLayout(page);
}

/** Moves a loaded screen to `state`, from any earlier entry of LOADED_STATES. */
async function enterState(app: AppDriver, state: SceneState, previousState?: SceneState) {
  if (state === 'offline' || previousState === 'offline') {
    await app.setOnline(state !== 'offline');
    await app.waitUntilIdle();
  }
  if (state.startsWith('large-text')) await enlargeText(app.page);
  if (state.endsWith('scrolled')) await scrollContent(app.page, 'end');
  else if (previousState === 'scrolled') await scrollContent(app.page, 'start');
  if (state === 'large-text-scrolled') {
    // Scrolling mounts more rows, whose text has the normal size.
    await enlargeText(app.page);
    await scrollContent(app.page, 'end');
  }
  await app.waitUntilIdle();
}

/** Captures `states`, which share one load. */
async function captureLoad(
  app: AppDriver,
  scene: SelectedScene,
  states: SceneState[],
  { language, size }: Variant,
): Promise<Capture[]> {
  const captures: Capture[] = [];
  for (const [index, state] of states.entries()) {
    if (index === 0) await openScene(app, scene, state, language);
    if (state !== 'loaded' && LOADED_STATES.includes(state)) {
      await enterState(app, state, states[index - 1]);
    }
    const fileName = `${scene.name}.${state}.${language}.${size}.png`;
    const path = resolve(OUTPUT_DIRECTORY, scene.area, fileName);
    await waitForStableLayout(app.page);
    // Completes CSS animations, such as a dialog's fade, which move no element.
    await app.page.screenshot({ path, animations: 'disabled' });
    // A scene can end on a page of the server, which has no `preview`.
    const findings = await app.page.evaluate(() => window.preview?.auditScreen() ?? []);
    captures.push({ label: `${scene.name} · ${state}`, path, findings });
  }
  return captures;
}

/** A failure is reported with a picture of where the scene stopped, and the run goes on. */
export async function captureScene(app: AppDriver, scene: SelectedScene, variant: Variant) {
  const loads = [
    LOADED_STATES.filter((state) => scene.states.includes(state)),
    ...scene.states.filter((state) => !LOADED_STATES.includes(state)).map((state) => [state]),
  ];
  const captures: Capture[] = [];
  const errors: string[] = [];
  for (const states of loads) {
    try {
      captures.push(...(await captureLoad(app, scene, states, variant)));
    } catch (error) {
      errors.push(`${states}: ${error}`);
      const fileName = `${scene.name}.${states[0]}.${variant.language}.${variant.size}.error.png`;
      const path = resolve(OUTPUT_DIRECTORY, scene.area, fileName);
      await app.page.screenshot({ path });
      captures.push({ label: `ERROR ${scene.name} · ${states[0]}`, path, findings: [] });
    }
  }
  return { captures, errors: [...errors, ...app.pageErrors.splice(0)] };
}
