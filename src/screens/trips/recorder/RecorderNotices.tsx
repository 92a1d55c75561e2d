import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import StorageNotice from '../StorageNotice';
import { useRecorder } from '../useRecorder';

export default function RecorderNotices({ isGpsUnreliable }: { isGpsUnreliable: boolean }) {
  const { t } = useTranslation();
  const isInterrupted = useRecorder(({ ride }) => ride?.status === 'interrupted');
  return (
    <>
      <StorageNotice />
      {isInterrupted && (
        <Notice
          tone="blue"
          icon="refresh"
          title={t('trips.notices.interrupted')}
          message={t('trips.notices.interruptedMessage')}
        />
      )}
      {isGpsUnreliable && (
        <Notice
          icon="warning-outline"
          title={t('trips.gps.falsePosition')}
          message={t('trips.gps.falsePositionMessage')}
        />
      )}
    </>
  );
}
