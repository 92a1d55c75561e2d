import { getStateFromPath } from '@react-navigation/native';
import { validate as isUuid } from 'uuid';

import { SIGNED_IN_SCREENS } from './signedInScreens';

interface Destination {
  name: string;
  params?: object;
}

/** Null unless `path` names a screen and its ids are UUIDs: an id becomes part of an API path. */
export function parseLink(path: string): Destination | null {
  const paths = Object.entries(SIGNED_IN_SCREENS).flatMap(([name, screen]) =>
    screen.path ? [[name, screen.path]] : [],
  );
  // A query could set any parameter of the screen, and a malformed escape makes the parser throw.
  const [pathname = ''] = path.split(/[?#]/);
  if (pathname.includes('%')) return null;
  const route = getStateFromPath(pathname, { screens: Object.fromEntries(paths) })?.routes[0];
  if (!route || !Object.values(route.params ?? {}).every(isUuid)) return null;
  return { name: route.name, params: route.params };
}

export function isShowingLink(current: Destination | undefined, link: Destination): boolean {
  const currentParams: Record<string, unknown> = { ...current?.params };
  return (
    current?.name === link.name &&
    Object.entries(link.params ?? {}).every(([name, value]) => currentParams[name] === value)
  );
}
