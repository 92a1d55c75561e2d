import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { colors } from '../../theme';
import type { Fix, LocationPermission, LocationService } from '../location';

const TRACKING_TASK_NAME = 'dahara-ride-tracking';

// The recorder samples by time and distance. A distance filter here would make a rider who stands
// still look like a lost signal. `timeInterval` applies to Android only; iOS reports each second.
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 2000,
  distanceInterval: 0,
};

/** Returns null for a location without a valid accuracy, which iOS marks with a negative value. */
function convertToFix({ coords, timestamp }: Location.LocationObject): Fix | null {
  if (coords.accuracy === null || coords.accuracy < 0) return null;
  // Android reports a missing altitude as 0 m with an accuracy of 0.
  const hasAltitude = (coords.altitudeAccuracy ?? 0) > 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: hasAltitude ? coords.altitude : null,
    timestampMs: Math.round(timestamp),
  };
}

function convertToPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) {
    const isCoarse =
      response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
    return isCoarse ? 'approximate' : 'granted';
  }
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

/** Android keeps the grant while its location switch is off; iOS reports a denial by itself. */
async function isSwitchedOff(response: Location.LocationPermissionResponse): Promise<boolean> {
  return (
    Platform.OS === 'android' && response.granted && !(await Location.hasServicesEnabledAsync())
  );
}

let trackingListener: ((fixes: Fix[]) => Promise<void>) | null = null;
const pendingFixes: Fix[] = [];

async function deliverPendingFixes(): Promise<void> {
  if (trackingListener && pendingFixes.length > 0) await trackingListener(pendingFixes.splice(0));
}

// At module scope: the task manager unregisters a task that is undefined when a fix arrives.
// `data` is null when the system reports an error, such as a temporary loss of the signal.
defineTask<{ locations: Location.LocationObject[] } | null>(
  TRACKING_TASK_NAME,
  async ({ data }) => {
    pendingFixes.push(...(data?.locations ?? []).flatMap((item) => convertToFix(item) ?? []));
    await deliverPendingFixes();
  },
);

export const location: LocationService = {
  async getPermission() {
    const response = await Location.getForegroundPermissionsAsync();
    return (await isSwitchedOff(response)) ? 'denied' : convertToPermission(response);
  },

  async requestPermission() {
    const response = await Location.requestForegroundPermissionsAsync();
    if (!(await isSwitchedOff(response))) return convertToPermission(response);
    // Shows the system's dialog for the location switch, and rejects if the user declines.
    return Location.enableNetworkProviderAsync().then(
      () => convertToPermission(response),
      () => 'denied',
    );
  },

  async getLastKnownFix() {
    // The call rejects without permission.
    const lastLocation = await Location.getLastKnownPositionAsync().catch(() => null);
    return lastLocation && convertToFix(lastLocation);
  },

  watchPosition(listener) {
    let isSubscribed = true;
    const subscription = Location.watchPositionAsync(
      { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
      (update) => {
        const fix = convertToFix(update);
        if (fix && isSubscribed) listener(fix);
      },
    ).catch(() => null);
    return () => {
      isSubscribed = false;
      void subscription.then((started) => started?.remove());
    };
  },

  // Updates that start in the foreground continue in the background with the when-in-use grant,
  // so the app never asks for "always".
  startTracking: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
      ...UPDATE_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      // iOS would not resume after a rest stop until the app is opened.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: colors.accent,
        killServiceOnDestroy: false,
      },
    }),

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
    }
  },

  setTrackingListener(listener) {
    trackingListener = listener;
    void deliverPendingFixes();
  },
};
