import { useTranslation } from 'react-i18next';

import type { HorseDetail, Stable } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import { useToast } from '../../components/overlays/ToastHost';
import { useDevice } from '../../hooks/useRuntime';
import { formatCareHistory } from './careHistory';

interface ShareHistoryButtonProps {
  stable: Stable;
  horse: HorseDetail;
  isFloating?: boolean;
}

export default function ShareHistoryButton({ stable, horse, isFloating }: ShareHistoryButtonProps) {
  const { t } = useTranslation();
  const { share } = useDevice();
  const toast = useToast();
  return (
    <IconButton
      isFloating={isFloating}
      icon="share-social-outline"
      label={t('stable.history.share')}
      onPress={() => share.shareText(formatCareHistory(stable, horse)).catch(toast.showError)}
    />
  );
}
