import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isActive } from '../../companion/LiveRideStore';
import ButtonPair from '../../components/ButtonPair';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastHost';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useAppDispatch } from '../../stores/hooks';
import { checkReinstatement } from '../../stores/suspension';
import { useLiveRide } from '../companion/hooks';
import UnsentEndNotice from '../companion/UnsentEndNotice';
import { useContactSynchronization } from '../distress/hooks';
import DataRightsSection from '../me/DataRightsSection';
import { useSignOut } from '../me/useSignOut';
import { useRecorder } from '../trips/useRecorder';
import LiveRideControls from './LiveRideControls';
import RecordingNotice from './RecordingNotice';

export default function SuspendedScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const handleSignOut = useSignOut();
  const [isChecking, setIsChecking] = useState(false);
  const isRecording = useRecorder(({ ride }) => ride !== null);
  const hasRide = isActive(useLiveRide()) || isRecording;
  // A phone that signed in during the suspension needs them for the distress SMS.
  useContactSynchronization();

  const handleCheck = async () => {
    setIsChecking(true);
    await dispatch(checkReinstatement()).catch(toast.showError);
    setIsChecking(false);
  };

  const footer = (
    <ButtonPair
      primary={{ label: t('moderation.suspended.check'), onPress: handleCheck }}
      secondary={{ label: t('me.signOut.action'), onPress: handleSignOut }}
      isDisabled={isChecking}
    />
  );
  return (
    <Screen title={t('common.appName')} hasBackButton={false} footer={footer}>
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          title={t('moderation.suspended.title')}
          message={t('moderation.suspended.message')}
          isIllustrated={!hasRide}
        />
        <RecordingNotice />
        <UnsentEndNotice />
        <LiveRideControls />
        <Notice
          tone="blue"
          icon="call-outline"
          title={t('moderation.suspended.distressTitle')}
          message={t('moderation.suspended.distressMessage')}
        />
        <DataRightsSection />
      </ScrollContent>
    </Screen>
  );
}
