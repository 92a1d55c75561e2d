import type { Device } from '../../src/services/device';
import { FakeCalendarService } from './FakeCalendarService';
import { FakeFileStore } from './FakeFileStore';
import { FakeLinkService } from './FakeLinkService';
import { FakeLocationService } from './FakeLocationService';
import { FakeMediaService } from './FakeMediaService';
import { FakeNetworkService } from './FakeNetworkService';
import { FakeOfflineMapService } from './FakeOfflineMapService';
import { FakePushScheduler } from './FakePushScheduler';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeShareService } from './FakeShareService';
import { FakeSystemService } from './FakeSystemService';
import { fakeViews } from './fakeViews';

export interface FakeDevice extends Device {
  calendar: FakeCalendarService;
  files: FakeFileStore;
  links: FakeLinkService;
  location: FakeLocationService;
  media: FakeMediaService;
  network: FakeNetworkService;
  offlineMaps: FakeOfflineMapService;
  pushScheduler: FakePushScheduler;
  secureStorage: FakeSecureStorage;
  share: FakeShareService;
  system: FakeSystemService;
}

/**
 * An online device in the foreground, with every permission granted. To simulate a process kill,
 * pass the `files` and `secureStorage` of the previous device as `overrides`.
 */
export function createFakeDevice(overrides: Partial<FakeDevice> = {}): FakeDevice {
  return {
    calendar: new FakeCalendarService(),
    files: new FakeFileStore(),
    links: new FakeLinkService(),
    location: new FakeLocationService(),
    media: new FakeMediaService(),
    network: new FakeNetworkService(),
    offlineMaps: new FakeOfflineMapService(),
    pushScheduler: new FakePushScheduler(),
    secureStorage: new FakeSecureStorage(),
    share: new FakeShareService(),
    system: new FakeSystemService(),
    views: fakeViews,
    ...overrides,
  };
}
