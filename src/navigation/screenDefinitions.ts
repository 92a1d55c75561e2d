import type { ComponentType } from 'react';

export interface ScreenDefinition {
  /** A function, so that the screen's module loads when it is first opened. */
  getComponent: () => ComponentType<never>;
  /** The deep-link path, such as `routes/:routeId`. */
  path?: string;
  /** The screen's writes bypass the outbox, and the offline banner says so. */
  needsConnection?: boolean;
}

/** One area's screens. */
export type ScreenDefinitions<Params> = Partial<Record<keyof Params, ScreenDefinition>>;
