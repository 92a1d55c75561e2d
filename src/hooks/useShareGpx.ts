import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlays/ToastHost';
import { getAccountDirectory } from '../utils/accountPaths';
import { buildFileName } from '../utils/fileNames';
import { useRuntime } from './useRuntime';

const GPX_MIME_TYPE = 'application/gpx+xml';
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Downloads a route's or a trip's GPX file and opens the share sheet. A failure shows a toast. */
export function useShareGpx() {
  const { t } = useTranslation();
  const { device, http, session } = useRuntime();
  const toast = useToast();

  return async (resource: 'routes' | 'trips', item: { id: string; title: string }) => {
    if (!session.accountId) return;
    const directory = `${getAccountDirectory(session.accountId)}/exports`;
    const path = `${directory}/${buildFileName(item.title, 'gpx')}`;
    toast.show(t('common.track.preparingGpx'), 'info');
    try {
      // Not the generated query, which would put megabytes in the store and the response cache.
      const url = `/${resource}/${item.id}/gpx`;
      const gpx = await http.send<string>({ url, timeout: DOWNLOAD_TIMEOUT_MS });
      await device.files.remove(directory);
      await device.files.writeText(path, gpx);
      await device.share.shareFile(path, GPX_MIME_TYPE);
    } catch (error) {
      toast.showError(error);
    }
  };
}
