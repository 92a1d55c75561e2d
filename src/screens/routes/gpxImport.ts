import { v4 as createUuid } from 'uuid';

import type { ApiError } from '../../api/errors';
import type { ParsedGpx } from '../../api/generated/endpoints';
import { uploadFile } from '../../api/uploadFile';
import type { Runtime } from '../../runtime';
import type { PickedDocument } from '../../services/media';
import { getAccountDirectory } from '../../utils/accountPaths';
import { MIN_ROUTE_DISTANCE_KM } from './routeCreation';

const MAX_GPX_BYTES = 20 * 1024 ** 2;

export interface ImportedTrack extends ParsedGpx {
  title: string;
}

function createApiError(code: string, message: string): ApiError {
  return { status: null, code, message };
}

/** Has the server parse `document`. Rejects with an error whose code names the cause. */
export async function importGpx(
  { device: { files }, http, session }: Runtime,
  document: PickedDocument,
  onProgress: (ratio: number) => void,
): Promise<ImportedTrack> {
  if (!session.accountId) throw new Error('importGpx requires an account');
  if (document.sizeBytes > MAX_GPX_BYTES) {
    throw createApiError('gpx_too_large', `${document.sizeBytes} bytes exceed ${MAX_GPX_BYTES}`);
  }
  const directory = `${getAccountDirectory(session.accountId)}/imports`;
  const path = `${directory}/${createUuid()}.gpx`;
  try {
    await files.importFile(document.uri, path);
    const body = await files.createUploadBody(path, 'application/gpx+xml');
    const gpx = await uploadFile<ParsedGpx>(http, '/gpx/parse', body, onProgress);
    if (gpx.distanceKm < MIN_ROUTE_DISTANCE_KM) {
      throw createApiError('route_too_short', `The track is ${gpx.distanceKm} km`);
    }
    return { ...gpx, title: gpx.name ?? document.name.replace(/\.gpx$/i, '') };
  } finally {
    await files.remove(directory);
  }
}
