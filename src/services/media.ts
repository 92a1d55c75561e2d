import type { PermissionState } from './common';

export interface PickedMedia {
  uri: string;
  kind: 'photo' | 'video';
  sizeBytes: number;
  /** Null for a photo. */
  durationS: number | null;
}

export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface MediaService {
  /** Empty if the user cancels. Android's older picker can return more than `maxCount`. */
  pickFromGallery(options: { maxCount: number; allowsVideo: boolean }): Promise<PickedMedia[]>;
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Re-encodes for upload, as JPEG or MP4. Rejects if the content is not a photo or a video. */
  compress(media: PickedMedia): Promise<PickedMedia>;
  requestCameraPermission(): Promise<PermissionState>;
  requestMicrophonePermission(): Promise<PermissionState>;
}
