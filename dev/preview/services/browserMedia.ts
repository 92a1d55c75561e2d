import type { PickedMedia } from '../../../src/services/media';

/** Resolves to an empty list if the user cancels. */
export function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export function describePhoto(blob: Blob): PickedMedia {
  return { uri: URL.createObjectURL(blob), kind: 'photo', sizeBytes: blob.size, durationS: null };
}

export function describeVideo(blob: Blob): Promise<PickedMedia> {
  const uri = URL.createObjectURL(blob);
  return new Promise((resolve) => {
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
    video.onloadedmetadata = video.onerror = () => {
      const durationS = Number.isFinite(video.duration) ? video.duration : 0;
      resolve({ uri, kind: 'video', sizeBytes: blob.size, durationS });
    };
  });
}

export async function encodePhoto(
  source: ImageBitmapSource,
  maxSide: number,
): Promise<PickedMedia> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return describePhoto(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}
