import type { FileStore, SecureStorage } from './files';
import type { LocationService } from './location';
import type { OfflineMapService } from './map';
import type { MediaService } from './media';
import type { PushScheduler } from './pushScheduler';
import type {
  CalendarService,
  LinkService,
  NetworkService,
  ShareService,
  SystemService,
} from './system';
import type { DeviceViews } from './views';

/** Everything that only a phone can do. The entry point supplies the implementation. */
export interface Device {
  calendar: CalendarService;
  files: FileStore;
  links: LinkService;
  location: LocationService;
  media: MediaService;
  network: NetworkService;
  offlineMaps: OfflineMapService;
  pushScheduler: PushScheduler;
  secureStorage: SecureStorage;
  share: ShareService;
  system: SystemService;
  views: DeviceViews;
}
