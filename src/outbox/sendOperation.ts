import { callEndpoint } from '../api/endpointTypes';
import { toApiError } from '../api/errors';
import { api } from '../api/generated/endpoints';
import { isLocalUrl, uploadLocalMedia } from '../media/localMedia';
import type { Runtime } from '../runtime';
import type { Operation } from './operations';
import type { SendControls } from './Outbox';

async function uploadMedia(
  runtime: Runtime,
  operation: Operation,
  controls: SendControls,
): Promise<Operation['uploadedUrls']> {
  const localUrls = operation.mediaUrls?.filter(isLocalUrl) ?? [];
  let { uploadedUrls } = operation;
  for (const [index, localUrl] of localUrls.entries()) {
    if (uploadedUrls[localUrl] || !controls.isQueued()) continue;
    const url = await uploadLocalMedia(runtime, localUrl, (ratio) =>
      controls.reportProgress((index + ratio) / localUrls.length),
    );
    uploadedUrls = { ...uploadedUrls, [localUrl]: url };
    await controls.saveUploadedUrls(uploadedUrls);
  }
  return uploadedUrls;
}

function replaceUrls(args: unknown, uploadedUrls: Operation['uploadedUrls']): unknown {
  const replacements = new Map<unknown, string>(Object.entries(uploadedUrls));
  if (replacements.size === 0) return args;
  return JSON.parse(JSON.stringify(args), (_, value: unknown) => replacements.get(value) ?? value);
}

export async function sendOperation(
  runtime: Runtime,
  operation: Operation,
  controls: SendControls,
): Promise<void> {
  const { dispatch } = runtime.store;
  const uploadedUrls = await uploadMedia(runtime, operation, controls);
  if (!controls.isQueued()) return;
  try {
    await dispatch(
      callEndpoint(operation.endpoint, replaceUrls(operation.args, uploadedUrls)),
    ).unwrap();
  } catch (cause) {
    const error = toApiError(cause);
    // The server deletes uploads that stay unattached, so those of an earlier attempt may be gone.
    if (error.code === 'media_not_found' && Object.keys(operation.uploadedUrls).length > 0) {
      await controls.saveUploadedUrls({});
      return sendOperation(runtime, { ...operation, uploadedUrls: {} }, controls);
    }
    const ignoresNotFound = operation.isDeletion || operation.ignoresNotFound;
    if (!(ignoresNotFound && error.status === 404)) throw error;
  }
  if (operation.invalidates) dispatch(api.util.invalidateTags(operation.invalidates));
  // The pending item stays in its lists until they hold the server's copy.
  await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
}
