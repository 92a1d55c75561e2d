import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastHost';
import { useRuntime } from '../../hooks/useRuntime';
import { useRecorder } from '../trips/useRecorder';

/** Stops a recording that was running at the suspension, which closes the recorder's screen. */
export default function RecordingNotice() {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const toast = useToast();
  const status = useRecorder(({ ride }) => ride?.status);
  if (!status) return null;
  const isStopped = status === 'stopped';
  const stopAction = {
    label: t('moderation.suspended.stopRecording'),
    onPress: () => recorder.stopRide().catch(toast.showError),
  };
  return (
    <Notice
      icon={isStopped ? 'flag' : 'radio-button-on'}
      title={t(`moderation.suspended.${isStopped ? 'recordingStopped' : 'recordingOpen'}`)}
      message={t('moderation.suspended.recordingMessage')}
      action={isStopped ? undefined : stopAction}
    />
  );
}
