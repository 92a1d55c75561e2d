export interface Environment {
  /** Without a trailing slash. */
  apiUrl: string;
  mapboxToken: string | null;
}

/** Reaches the development machine from the iOS simulator, and from Android by `adb reverse`. */
const DEVELOPMENT_API_URL = 'http://localhost:8000';

/** The bundler inlines each `process.env.EXPO_PUBLIC_*` value from the environment or `.env`. */
export function readEnvironment(): Environment {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || (__DEV__ ? DEVELOPMENT_API_URL : '');
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, got "${apiUrl}"`);
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
  };
}
