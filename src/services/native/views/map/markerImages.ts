// Metro selects the @3x files, which dev/scripts/generateImages.ts draws.
/* eslint-disable @typescript-eslint/no-require-imports -- Metro's documented form for images */
import type { ImageRequireSource } from 'react-native';

export const MARKER_IMAGES: Record<string, ImageRequireSource> = {
  'marker-route': require('../../../../assets/map/marker-route.png'),
  'marker-hazard': require('../../../../assets/map/marker-hazard.png'),
  'marker-business': require('../../../../assets/map/marker-business.png'),
  'marker-event': require('../../../../assets/map/marker-event.png'),
  'count-2': require('../../../../assets/map/count-2.png'),
  'count-3': require('../../../../assets/map/count-3.png'),
  'count-4': require('../../../../assets/map/count-4.png'),
  'count-5': require('../../../../assets/map/count-5.png'),
  'count-6': require('../../../../assets/map/count-6.png'),
  'count-7': require('../../../../assets/map/count-7.png'),
  'count-8': require('../../../../assets/map/count-8.png'),
  'count-9': require('../../../../assets/map/count-9.png'),
  'count-10': require('../../../../assets/map/count-10.png'),
  'count-20': require('../../../../assets/map/count-20.png'),
  'count-50': require('../../../../assets/map/count-50.png'),
  'count-100': require('../../../../assets/map/count-100.png'),
  'count-200': require('../../../../assets/map/count-200.png'),
  'count-500': require('../../../../assets/map/count-500.png'),
  'count-1000': require('../../../../assets/map/count-1000.png'),
};
