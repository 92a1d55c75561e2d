import { expect, type FileChooser, type Locator, type Page, type Request } from '@playwright/test';

import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { createRideFixes, type RideOptions } from '../../dev/fakes/createRideFixes';
import type { PartialFix } from '../../dev/fakes/FakeLocationService';
import type { Language } from '../../src/i18n';
import type { Account } from './ApiClient';

type PickedFiles = Parameters<FileChooser['setFiles']>[0];

const QUIET_PERIOD_MS = 250;
const FIX_BATCH_SIZE = 10;

/** Drives the preview on one page: the phone's side of a flow. */
export class AppDriver {
  readonly pageErrors: string[] = [];

  private readonly pendingRequests = new Set<Request>();
  private lastRequestAtMs = 0;

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.pageErrors.push(error.stack ?? error.message));
    page.on('request', (request) => this.pendingRequests.add(request));
    const handleRequestEnd = (request: Request) => {
      this.pendingRequests.delete(request);
      this.lastRequestAtMs = Date.now();
    };
    page.on('requestfinished', handleRequestEnd);
    page.on('requestfailed', handleRequestEnd);
  }

  /** Starts the app, or kills and restarts it. */
  async launch(): Promise<void> {
    this.pendingRequests.clear();
    await this.page.goto('/');
    await this.page.waitForFunction(() => window.preview?.navigationRef.isReady());
  }

  async signIn({ tokens }: Account): Promise<void> {
    await this.page.evaluate((pair) => window.preview.signIn(pair), tokens);
    await this.page.waitForFunction(
      () => window.preview.navigationRef.getRootState()?.routeNames[0] !== 'Welcome',
    );
  }

  async setLanguage(language: Language): Promise<void> {
    await this.page.evaluate((value) => window.preview.setLanguage(value), language);
  }

  async navigate(screenName: string, params?: object): Promise<void> {
    await this.page.evaluate(
      (target) => window.preview.navigate(target.screenName, target.params),
      { screenName, params },
    );
  }

  /** Opens a deep-link path, as a tap on a notification does. */
  async openLink(path: string): Promise<void> {
    await this.page.evaluate((link) => window.preview.device.pushScheduler.emitTap(link), path);
  }

  /** The text of a translation key in the current language. */
  translate(key: string, values?: Record<string, unknown>): Promise<string> {
    return this.page.evaluate((text) => window.preview.translate(text.key, text.values), {
      key,
      values,
    });
  }

  /** Finds text on the screens that are visible; the screens beneath them stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Finds a control by its exact accessible name or text. The topmost match wins. */
  getControl(name: string | RegExp): Locator {
    const roles = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch', 'menuitem'] as const;
    return roles
      .map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((locator, other) => locator.or(other))
      .last();
  }

  async press(name: string | RegExp): Promise<void> {
    await this.getControl(name).click();
  }

  async fill(label: string | RegExp, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label }).last().fill(text);
  }

  /** Runs `action`, which opens the gallery or the document picker, and picks `files`. */
  async pickFiles(action: () => Promise<void>, files: PickedFiles): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), action()]);
    await chooser.setFiles(files);
  }

  /** Runs `action`, which opens the gallery, and picks a JPEG: a picture of the screen. */
  async pickPhoto(action: () => Promise<void>): Promise<void> {
    const buffer = await this.page.screenshot({ type: 'jpeg' });
    await this.pickFiles(action, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }

  /** Runs `callback` in the page, to control the fakes or read their calls. It has no closure. */
  async withDevice<Result>(callback: (device: FakeDevice) => Result | Promise<Result>) {
    const device = await this.page.evaluateHandle(() => window.preview.device);
    return device.evaluate(callback);
  }

  /** While offline, requests and the socket fail. The state survives `launch`. */
  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate((value) => window.preview.device.network.setOnline(value), isOnline);
  }

  /** Moves the phone's clock, which keeps running. The server's clock does not move. */
  async shiftClock(offsetMs: number): Promise<void> {
    await this.page.clock.setSystemTime((await this.page.evaluate(() => Date.now())) + offsetMs);
  }

  async emitFixes(fixes: PartialFix[]): Promise<void> {
    await this.page.evaluate((batch) => window.preview.device.location.emitFixes(batch), fixes);
  }

  /**
   * Rides north from the phone's position, moving its clock with the fixes. Call `shiftClock`
   * with a negative offset before the recording starts, so that the trip ends in the past.
   */
  async simulateRide(options: RideOptions): Promise<void> {
    const origin = await this.withDevice(({ location }) => ({
      start: location.lastKnownFix ?? undefined,
      startedAtMs: Date.now(),
    }));
    const fixes = createRideFixes({ ...origin, ...options });
    for (let index = 0; index < fixes.length; index += FIX_BATCH_SIZE) {
      const batch = fixes.slice(index, index + FIX_BATCH_SIZE);
      await this.page.clock.setSystemTime(Math.max(...batch.map((fix) => fix.timestampMs)));
      await this.emitFixes(batch);
    }
  }

  /** Waits until no request has been pending for a moment, and every map has been drawn. */
  async waitUntilIdle(): Promise<void> {
    this.lastRequestAtMs = Date.now();
    const drawingMaps = this.page.locator('.maplibregl-map:not([data-idle]):visible');
    const isIdle = async () =>
      (await drawingMaps.count()) === 0 &&
      this.pendingRequests.size === 0 &&
      Date.now() - this.lastRequestAtMs > QUIET_PERIOD_MS;
    await expect.poll(isIdle, { intervals: [100], timeout: 20_000 }).toBe(true);
  }
}
