import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { createFix } from '../fakes/FakeLocationService';
import { DEFAULT_POSITION } from '../fakes/createRideFixes';
import { BrowserMediaService } from './services/BrowserMediaService';
import { network } from './services/network';
import { PersistentFileStore } from './services/PersistentFileStore';
import { PersistentSecureStorage } from './services/PersistentSecureStorage';
import { persistSystemState } from './services/systemState';
import { StationaryLocationService } from './services/StationaryLocationService';
import PreviewCamera from './views/PreviewCamera';
import PreviewDatePicker from './views/PreviewDatePicker';
import PreviewEmbeddedPlayer from './views/PreviewEmbeddedPlayer';
import PreviewMap from './views/PreviewMap';
import PreviewRichText from './views/PreviewRichText';
import PreviewVideo from './views/PreviewVideo';

/** A phone's last known fix predates the launch. A current one would outrank a coarser new fix. */
const LAST_KNOWN_FIX_AGE_MS = 60_000;

export async function createPreviewDevice(): Promise<FakeDevice> {
  const files = new PersistentFileStore();
  const secureStorage = new PersistentSecureStorage();
  await Promise.all([files.load(), secureStorage.load()]);

  const device = createFakeDevice({
    files,
    secureStorage,
    network,
    location: new StationaryLocationService(),
    media: new BrowserMediaService(),
    views: {
      Map: PreviewMap,
      Camera: PreviewCamera,
      DatePicker: PreviewDatePicker,
      RichText: PreviewRichText,
      EmbeddedPlayer: PreviewEmbeddedPlayer,
      Video: PreviewVideo,
    },
  });
  device.location.lastKnownFix = createFix({
    ...DEFAULT_POSITION,
    timestampMs: Date.now() - LAST_KNOWN_FIX_AGE_MS,
  });
  persistSystemState(device);
  return device;
}
