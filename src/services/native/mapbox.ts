import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

let initialization: Promise<void> | undefined;

/** Runs on first use, so that a launch that only records a ride does not start the map SDK. */
export function initializeMapbox(accessToken: string): Promise<void> {
  // On Android, setTelemetryEnabled creates a map view, which throws until the token is set.
  initialization ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return initialization;
}
