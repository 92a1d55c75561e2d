import { v4 as createUuid } from 'uuid';

import type { UploadedMedia } from '../api/generated/endpoints';
import { uploadFile } from '../api/uploadFile';
import type { Runtime } from '../runtime';
import type { PickedMedia } from '../services/media';
import { getAccountDirectory } from '../utils/accountPaths';

// A media URL is either the server's (/media/…) or this prefix and a FileStore path.
const LOCAL_PREFIX = 'local:';
// An open form references files that are in neither the outbox nor a draft yet.
const UNREFERENCED_LIFETIME_MS = 24 * 60 * 60 * 1000;

export function isLocalUrl(url: string): boolean {
  return url.startsWith(LOCAL_PREFIX);
}

export function isVideoUrl(url: string): boolean {
  return url.endsWith('.mp4');
}

function getLocalPath(url: string): string {
  return url.slice(LOCAL_PREFIX.length);
}

function getMediaDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/media`;
}

export function resolveMediaUri(
  { apiUrl, device }: Runtime,
  url: string,
  size: 'thumbnail' | 'original',
): string {
  if (isLocalUrl(url)) return device.files.getUri(getLocalPath(url));
  return `${apiUrl}${url}${size === 'thumbnail' ? '.thumb.jpg' : ''}`;
}

/** Copies `media` out of the temporary directory, which the system may empty before the upload. */
export async function storeLocalMedia(
  { device, session }: Runtime,
  media: PickedMedia,
): Promise<string> {
  if (!session.accountId) throw new Error('storeLocalMedia requires an account');
  const extension = media.kind === 'video' ? 'mp4' : 'jpg';
  const path = `${getMediaDirectory(session.accountId)}/${createUuid()}.${extension}`;
  await device.files.importFile(media.uri, path);
  return `${LOCAL_PREFIX}${path}`;
}

/** Resolves to the server's URL. */
export async function uploadLocalMedia(
  { device, http }: Runtime,
  localUrl: string,
  onProgress?: (ratio: number) => void,
): Promise<string> {
  const mimeType = isVideoUrl(localUrl) ? 'video/mp4' : 'image/jpeg';
  const body = await device.files.createUploadBody(getLocalPath(localUrl), mimeType);
  return (await uploadFile<UploadedMedia>(http, '/media', body, onProgress)).url;
}

export async function removeUnreferencedMedia(runtime: Runtime): Promise<void> {
  const { device, outbox, session, store } = runtime;
  if (!session.accountId) return;
  const directory = getMediaDirectory(session.accountId);
  const references = JSON.stringify([
    outbox.getOperations().map(({ mediaUrls }) => mediaUrls),
    store.getState().drafts,
  ]);
  for (const { name, modifiedAtMs } of await device.files.listFiles(directory)) {
    if (!references.includes(name) && Date.now() - modifiedAtMs > UNREFERENCED_LIFETIME_MS) {
      await device.files.remove(`${directory}/${name}`);
    }
  }
}
