jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  ActivityType: { Fitness: 3 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  enableNetworkProviderAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

let location, expoLocation, runTask;

function createLocation(timestamp, coords = {}) {
  const defaults = {
    latitude: 32,
    longitude: 35,
    accuracy: 8,
    altitude: -400,
    altitudeAccuracy: 5,
  };
  return { timestamp, coords: { ...defaults, ...coords } };
}

// The module holds the listener and the pending fixes, so each test launches a new copy.
beforeEach(() => {
  jest.resetModules();
  jest.requireActual('react-native').Platform.OS = 'android';
  location = jest.requireActual('./location').location;
  expoLocation = jest.requireMock('expo-location');
  runTask = jest.requireMock('expo-task-manager').defineTask.mock.calls[0][1];
});

describe('permission', () => {
  it.each([
    [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('reads %j as %s', async (response, expected) => {
    expoLocation.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.getPermission()).toBe(expected);
  });

  it("is denied while Android's location switch is off", async () => {
    expoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.getPermission()).toBe('denied');
  });

  it('is granted after the user turns the location switch on', async () => {
    expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    expoLocation.enableNetworkProviderAsync.mockResolvedValue(undefined);

    expect(await location.requestPermission()).toBe('granted');
  });
});

describe('tracking', () => {
  it('delivers the fixes that arrived before the listener was set', async () => {
    const listener = jest.fn();
    await runTask({ data: { locations: [createLocation(1000)] } });

    location.setTrackingListener(listener);

    expect(listener.mock.calls).toEqual([
      [[{ lat: 32, lng: 35, accuracyM: 8, altitudeM: -400, timestampMs: 1000 }]],
    ]);
  });

  it('finishes the task only after the listener has stored the fixes', async () => {
    let isStored = false;
    location.setTrackingListener(async () => {
      await new Promise(setImmediate);
      isStored = true;
    });

    await runTask({ data: { locations: [createLocation(1000)] } });

    expect(isStored).toBe(true);
  });

  it.each([
    ['an error', null],
    ['an invalid accuracy', { locations: [createLocation(1000, { accuracy: -1 })] }],
  ])('delivers nothing for %s', async (_name, data) => {
    const listener = jest.fn();
    location.setTrackingListener(listener);

    await runTask({ data });

    expect(listener).not.toHaveBeenCalled();
  });

  it('starts a foreground service that does not pause at a rest stop', async () => {
    await location.startTracking({ title: 'Recording', body: 'Ride' });

    expect(expoLocation.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Recording', notificationBody: 'Ride' },
    });
  });

  it('does not stop a task that has not started', async () => {
    expoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await location.stopTracking();

    expect(expoLocation.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

it('reports an unmeasured altitude as null', async () => {
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(
    createLocation(1000, { altitude: 0, altitudeAccuracy: 0 }),
  );

  expect((await location.getLastKnownFix()).altitudeM).toBeNull();
});

it('has no last known fix without permission', async () => {
  expoLocation.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));

  expect(await location.getLastKnownFix()).toBeNull();
});

it('removes a watch that is cancelled before it has started', async () => {
  const remove = jest.fn();
  expoLocation.watchPositionAsync.mockResolvedValue({ remove });

  location.watchPosition(jest.fn())();
  await new Promise(setImmediate);

  expect(remove).toHaveBeenCalledTimes(1);
});
