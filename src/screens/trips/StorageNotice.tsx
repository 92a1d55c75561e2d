import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { useRecorder } from './useRecorder';

export default function StorageNotice() {
  const { t } = useTranslation();
  if (!useRecorder((state) => state.isStorageFailing)) return null;
  return (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      title={t('trips.notices.storage')}
      message={t('trips.notices.storageMessage')}
    />
  );
}
