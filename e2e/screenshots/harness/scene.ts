import type { Account } from '../../support/ApiClient';
import type { AppDriver } from '../../support/AppDriver';

/**
 * - `scrolled`: loaded, at the end of the content.
 * - `offline`: loaded, then disconnected.
 * - `empty`: a new rider, for whom every list response has no items.
 * - `loading` and `failed`: with no cache, every read hangs or returns 500.
 */
export const SCENE_STATES = [
  'loaded',
  'scrolled',
  'offline',
  'empty',
  'loading',
  'failed',
] as const;

/** Every loaded scene has these, at 1.5 times the text size, when a filter names them. */
export const LARGE_TEXT_STATES = ['large-text', 'large-text-scrolled'] as const;

export type SceneState = (typeof SCENE_STATES | typeof LARGE_TEXT_STATES)[number];

export interface SceneContext extends Pick<Account, 'api' | 'me'> {
  app: AppDriver;
  /** Presses the control whose name is the translation of `key`. */
  pressKey(key: string, values?: Record<string, unknown>): Promise<void>;
}

export interface Scene {
  /** Kebab case, unique in its area. */
  name: string;
  /** A demo login's e-mail (noa@example.com by default), `new`, `noProfile` or `signedOut`. */
  account?: `${string}@${string}` | 'new' | 'noProfile' | 'signedOut';
  /** `['loaded']` by default. */
  states?: readonly SceneState[];
  /** Reaches the screen from a fresh launch. It runs once per language, size and load. */
  open(context: SceneContext): Promise<void>;
}

export const LIST_STATES = ['loaded', 'offline', 'empty', 'loading', 'failed'] as const;
export const DETAIL_STATES = ['loaded', 'scrolled', 'offline', 'loading', 'failed'] as const;
export const FORM_STATES = ['loaded', 'scrolled'] as const;
