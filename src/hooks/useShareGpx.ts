import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlays/ToastHost';
import { buildFileName } from '../utils/fileNames';
import { useShareDownload } from './useShareDownload';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Downloads a route's or a trip's GPX file and opens the share sheet. A failure shows a toast. */
export function useShareGpx() {
  const { t } = useTranslation();
  const toast = useToast();
  const shareDownload = useShareDownload();

  return (resource: 'routes' | 'trips', item: { id: string; title: string }) => {
    toast.show(t('common.track.preparingGpx'), 'info');
    return shareDownload({
      url: `/${resource}/${item.id}/gpx`,
      fileName: buildFileName(item.title, 'gpx'),
      mimeType: 'application/gpx+xml',
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
  };
}
