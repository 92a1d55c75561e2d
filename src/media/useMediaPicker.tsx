import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CameraOverlay from '../components/overlays/CameraOverlay';
import { useOverlay } from '../components/overlays/OverlayHost';
import { useConfirm } from '../components/overlays/useConfirm';
import { useRuntime } from '../hooks/useRuntime';
import { getErrorMessage, translateErrorCode } from '../i18n/errorMessages';
import type { PickedMedia } from '../services/media';
import { importMedia } from './importMedia';

export interface PickResult {
  /** Local URLs of the accepted files, for an outbox operation's `mediaUrls`. */
  urls: string[];
  /** Why a file was left out, in the user's language. */
  problem?: string;
}

interface PickOptions {
  /** The item's limit, and how many of those it already has. */
  maxCount: number;
  currentCount?: number;
  allowsVideo?: boolean;
}

export function useMediaPicker({ maxCount, currentCount = 0, allowsVideo = false }: PickOptions) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { links, media } = runtime.device;
  const showOverlay = useOverlay();
  const confirm = useConfirm();
  const [isPreparing, setIsPreparing] = useState(false);
  const freeCount = maxCount - currentCount;
  const limitMessage = t('common.media.limit', { count: maxCount });

  const capture = async (): Promise<PickedMedia[]> => {
    if ((await media.requestCameraPermission()) !== 'granted') {
      const opensSettings = await confirm({
        title: t('common.media.cameraDenied'),
        message: t('common.media.cameraDeniedMessage'),
        confirmLabel: t('common.actions.openSettings'),
      });
      if (opensSettings) await links.openSettings();
      return [];
    }
    const captured = await showOverlay<PickedMedia>((close) => (
      <CameraOverlay allowsVideo={allowsVideo} onClose={close} />
    ));
    return captured ? [captured] : [];
  };

  const pickMedia = async (source: 'camera' | 'gallery'): Promise<PickResult> => {
    if (freeCount <= 0) return { urls: [], problem: limitMessage };
    const result: PickResult = { urls: [] };
    try {
      const picked =
        source === 'camera'
          ? await capture()
          : await media.pickFromGallery({ maxCount: freeCount, allowsVideo });
      if (picked.length > freeCount) result.problem = limitMessage;
      setIsPreparing(true);
      for (const item of picked.slice(0, freeCount)) {
        const imported = await importMedia(runtime, item);
        if ('url' in imported) result.urls.push(imported.url);
        else result.problem = translateErrorCode(imported.refusal);
      }
    } catch (cause) {
      result.problem = getErrorMessage(cause);
    }
    setIsPreparing(false);
    return result;
  };

  return { pickMedia, isPreparing };
}
