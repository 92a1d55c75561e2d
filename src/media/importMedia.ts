import type { Runtime } from '../runtime';
import type { PickedMedia } from '../services/media';
import { storeLocalMedia } from './localMedia';

export const MAX_VIDEO_DURATION_S = 60;
// A recording that stops at the limit overshoots it by a few frames.
const DURATION_TOLERANCE_S = 0.5;
const MAX_SIZE_BYTES = { photo: 10 * 1024 * 1024, video: 100 * 1024 * 1024 };

/** The server's error codes for the same limits. */
export type MediaRefusal =
  'photo_too_large' | 'video_too_large' | 'video_too_long' | 'unsupported_media';

/** Checks the limits, compresses `media` and stores it for upload. */
export async function importMedia(
  runtime: Runtime,
  media: PickedMedia,
): Promise<{ url: string } | { refusal: MediaRefusal }> {
  if ((media.durationS ?? 0) > MAX_VIDEO_DURATION_S + DURATION_TOLERANCE_S) {
    return { refusal: 'video_too_long' };
  }
  const compressed = await runtime.device.media.compress(media).catch(() => null);
  if (!compressed) return { refusal: 'unsupported_media' };
  if (compressed.sizeBytes > MAX_SIZE_BYTES[media.kind]) {
    return { refusal: `${media.kind}_too_large` };
  }
  return { url: await storeLocalMedia(runtime, compressed) };
}
