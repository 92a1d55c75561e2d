import type { PickedDocument, PickedMedia } from '../../../src/services/media';
import { FakeMediaService } from '../../fakes/FakeMediaService';
import { chooseFiles, describePhoto, describeVideo, encodePhoto } from './browserMedia';

const MAX_PHOTO_SIDE = 2048;

/** Picks with the browser's file dialog. */
export class BrowserMediaService extends FakeMediaService {
  override async pickFromGallery(options: { maxCount: number; allowsVideo: boolean }) {
    this.galleryRequests.push(options);
    const accept = options.allowsVideo ? 'image/*,video/*' : 'image/*';
    const files = await chooseFiles(accept, options.maxCount > 1);
    return Promise.all(
      files
        .slice(0, options.maxCount)
        .map((file) =>
          file.type.startsWith('video/') ? describeVideo(file) : describePhoto(file),
        ),
    );
  }

  override async pickDocument(): Promise<PickedDocument | null> {
    const [file] = await chooseFiles('', false);
    return file ? { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size } : null;
  }

  override async compress(media: PickedMedia): Promise<PickedMedia> {
    await super.compress(media);
    if (media.kind === 'video') return media;
    return encodePhoto(await (await fetch(media.uri)).blob(), MAX_PHOTO_SIDE);
  }
}
