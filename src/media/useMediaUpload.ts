import { useState } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { isLocalUrl, uploadLocalMedia } from './localMedia';

/** For a write outside the outbox: resolves to the server's URL, uploading a local file once. */
export function useMediaUpload(): (url: string | null) => Promise<string | null> {
  const runtime = useRuntime();
  const [uploadedUrls] = useState(() => new Map<string, string>());
  return async (url) => {
    if (!url || !isLocalUrl(url)) return url;
    const uploadedUrl = uploadedUrls.get(url) ?? (await uploadLocalMedia(runtime, url));
    uploadedUrls.set(url, uploadedUrl);
    return uploadedUrl;
  };
}
