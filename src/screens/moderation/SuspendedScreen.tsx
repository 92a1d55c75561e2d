import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ButtonPair from '../../components/ButtonPair';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastHost';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useAppDispatch } from '../../stores/hooks';
import { checkReinstatement } from '../../stores/suspension';
import UnsentEndNotice from '../companion/UnsentEndNotice';
import { useSignOut } from '../me/useSignOut';
import RecordingNotice from './RecordingNotice';

export default function SuspendedScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const handleSignOut = useSignOut();
  const [isChecking, setIsChecking] = useState(false);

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
        <RecordingNotice />
        <UnsentEndNotice />
        <EmptyState
          icon="lock-closed-outline"
          title={t('moderation.suspended.title')}
          message={t('moderation.suspended.message')}
        />
        <Notice
          tone="blue"
          icon="call-outline"
          title={t('moderation.suspended.distressTitle')}
          message={t('moderation.suspended.distressMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
