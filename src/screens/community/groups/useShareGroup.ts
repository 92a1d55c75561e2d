import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/overlays/ToastHost';
import { LINK_PREFIX } from '../../../config/links';
import { useDevice } from '../../../hooks/useRuntime';

export function useShareGroup({ id, name }: { id: string; name: string }): () => void {
  const { t } = useTranslation();
  const { share } = useDevice();
  const toast = useToast();
  const text = `${t('community.groups.shareText', { name })}\n${LINK_PREFIX}groups/${id}`;
  return () => void share.shareText(text).catch(toast.showError);
}
