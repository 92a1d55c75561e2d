import { useToast } from '../components/overlays/ToastHost';
import { getAccountDirectory } from '../utils/accountPaths';
import { useRuntime } from './useRuntime';

interface Download {
  url: string;
  fileName: string;
  mimeType: string;
  timeoutMs: number;
}

/** Downloads a text file and opens the share sheet. A failure shows a toast. */
export function useShareDownload(): (download: Download) => Promise<void> {
  const { device, http, session } = useRuntime();
  const toast = useToast();

  return async ({ url, fileName, mimeType, timeoutMs }) => {
    if (!session.accountId) return;
    const directory = `${getAccountDirectory(session.accountId)}/exports`;
    const path = `${directory}/${fileName}`;
    try {
      // Not a generated query, which would put megabytes in the store and the response cache.
      const text = await http.send<string>({ url, timeout: timeoutMs, responseType: 'text' });
      await device.files.remove(directory);
      await device.files.writeText(path, text);
      await device.share.shareFile(path, mimeType);
    } catch (error) {
      toast.showError(error);
    }
  };
}
