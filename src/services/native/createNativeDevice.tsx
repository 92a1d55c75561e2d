import type { Device } from '../device';
import type { MapProps } from '../map';
import { calendar } from './calendar';
import { files } from './files';
import { links } from './links';
import { location } from './location';
import { media } from './media';
import { network } from './network';
import { createOfflineMaps } from './offlineMaps';
import { pushScheduler } from './pushScheduler';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { system } from './system';
import Camera from './views/Camera';
import DatePicker from './views/DatePicker';
import EmbeddedPlayer from './views/EmbeddedPlayer';
import MapboxMap from './views/map/MapboxMap';
import OutlineMap from './views/map/OutlineMap';
import RichText from './views/RichText';
import Video from './views/Video';

export function createNativeDevice({ mapboxToken }: { mapboxToken: string | null }): Device {
  // The Mapbox SDK refuses to create a map without a token.
  function Map(props: MapProps) {
    return mapboxToken ? (
      <MapboxMap {...props} accessToken={mapboxToken} />
    ) : (
      <OutlineMap {...props} />
    );
  }

  return {
    calendar,
    files,
    links,
    location,
    media,
    network,
    offlineMaps: createOfflineMaps(mapboxToken),
    pushScheduler,
    secureStorage,
    share,
    system,
    // The wrappers delay loading each view's library until the view is first rendered.
    views: {
      Map,
      Camera: (props) => <Camera {...props} />,
      DatePicker: (props) => <DatePicker {...props} />,
      RichText: (props) => <RichText {...props} />,
      EmbeddedPlayer: (props) => <EmbeddedPlayer {...props} />,
      Video: (props) => <Video {...props} />,
    },
  };
}
