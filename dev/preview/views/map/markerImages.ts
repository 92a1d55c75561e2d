/// <reference types="vite/client" />
import type { Map as MapLibreMap } from 'maplibre-gl';

const PIXEL_RATIO = 3;

const IMAGE_URLS = import.meta.glob<string>('../../../../src/assets/map/*.png', {
  eager: true,
  query: '?inline',
  import: 'default',
});

/** Registers the phone's marker images under their file names. */
export async function addMarkerImages(map: MapLibreMap, signal: AbortSignal): Promise<void> {
  await Promise.all(
    Object.entries(IMAGE_URLS).map(async ([path, url]) => {
      const image = new Image();
      image.src = url;
      await image.decode();
      const name = path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('@'));
      if (!signal.aborted) map.addImage(name, image, { pixelRatio: PIXEL_RATIO });
    }),
  );
}
