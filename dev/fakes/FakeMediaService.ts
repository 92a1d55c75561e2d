import type { PermissionState } from '../../src/services/common';
import type { MediaService, PickedDocument, PickedMedia } from '../../src/services/media';

type GalleryOptions = Parameters<MediaService['pickFromGallery']>[0];

export function createPhoto(fields: Partial<PickedMedia> = {}): PickedMedia {
  return {
    uri: 'file:///cache/photo.jpg',
    kind: 'photo',
    sizeBytes: 200_000,
    durationS: null,
    ...fields,
  };
}

export function createVideo(fields: Partial<PickedMedia> = {}): PickedMedia {
  return {
    uri: 'file:///cache/video.mp4',
    kind: 'video',
    sizeBytes: 2_000_000,
    durationS: 10,
    ...fields,
  };
}

/** A picker with nothing queued behaves as if the user cancelled it. */
export class FakeMediaService implements MediaService {
  cameraPermission: PermissionState = 'granted';
  microphonePermission: PermissionState = 'granted';
  failsCompression = false;
  readonly galleryRequests: GalleryOptions[] = [];
  readonly compressed: PickedMedia[] = [];

  private readonly galleryPicks: PickedMedia[][] = [];
  private readonly documentPicks: PickedDocument[] = [];

  queueGalleryPick(...media: PickedMedia[]): void {
    this.galleryPicks.push(media);
  }

  queueDocumentPick(document: PickedDocument): void {
    this.documentPicks.push(document);
  }

  async pickFromGallery(options: GalleryOptions): Promise<PickedMedia[]> {
    this.galleryRequests.push(options);
    return this.galleryPicks.shift() ?? [];
  }

  async pickDocument(): Promise<PickedDocument | null> {
    return this.documentPicks.shift() ?? null;
  }

  async compress(media: PickedMedia): Promise<PickedMedia> {
    if (this.failsCompression) throw new Error(`Cannot decode ${media.uri}`);
    this.compressed.push(media);
    return media;
  }

  async requestCameraPermission(): Promise<PermissionState> {
    return this.cameraPermission;
  }

  async requestMicrophonePermission(): Promise<PermissionState> {
    return this.microphonePermission;
  }
}
