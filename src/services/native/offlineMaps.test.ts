import { offlineManager, setTelemetryEnabled } from '@rnmapbox/maps';

import { createOfflineMaps } from './offlineMaps';

jest.mock('@rnmapbox/maps', () => ({
  OfflinePackDownloadState: { Complete: 'complete' },
  offlineManager: { createPack: jest.fn(), deletePack: jest.fn(), unsubscribe: jest.fn() },
  setAccessToken: async () => null,
  setTelemetryEnabled: jest.fn(),
}));

const BOUNDS = { west: 35, south: 32, east: 35.1, north: 32.1 };

const downloadRegion = (onProgress = jest.fn()) =>
  createOfflineMaps('pk.1').downloadRegion('route', BOUNDS, onProgress);

beforeEach(() => {
  jest.useFakeTimers();
  offlineManager.deletePack.mockClear();
  offlineManager.createPack.mockImplementation(async (_options, reportProgress) => {
    reportProgress({}, { state: 'active', percentage: null });
    reportProgress({}, { state: 'complete', percentage: 100, completedResourceSize: 4096 });
  });
});

it('resolves to 0 bytes without a token', async () => {
  expect(await createOfflineMaps(null).downloadRegion('route', BOUNDS, jest.fn())).toBe(0);
});

it('resolves to the size of the completed pack', async () => {
  expect(await downloadRegion()).toBe(4096);
});

it('reports progress as a ratio', async () => {
  const onProgress = jest.fn();

  await downloadRegion(onProgress);

  expect(onProgress.mock.calls).toEqual([[0], [1]]);
});

it('turns telemetry off', async () => {
  await downloadRegion();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('deletes the partial pack of a failed download', async () => {
  offlineManager.createPack.mockImplementation(async (_options, _reportProgress, reportError) => {
    offlineManager.deletePack.mockClear();
    reportError({}, { message: 'Disk full' });
  });

  await expect(downloadRegion()).rejects.toThrow('Disk full');
  expect(offlineManager.deletePack.mock.calls).toEqual([['route']]);
});

it('fails after 60 s without progress', async () => {
  offlineManager.createPack.mockResolvedValue(undefined);

  const assertion = expect(downloadRegion()).rejects.toThrow('no progress');
  await jest.advanceTimersByTimeAsync(60_000);

  await assertion;
});
