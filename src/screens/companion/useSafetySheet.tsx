import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { useOverlay } from '../../components/overlays/OverlayHost';
import Sheet from '../../components/overlays/Sheet';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../stores/hooks';
import LiveLinkCard from './LiveLinkCard';
import OverdueAlertCard from './OverdueAlertCard';

function SafetySheet({ onClose }: { onClose: (next?: 'contacts') => void }) {
  const { t } = useTranslation();
  const { liveRide } = useRuntime();
  const isOnline = useAppSelector(({ network }) => network.isOnline);
  useEffect(() => void liveRide.synchronize(), [liveRide]);
  return (
    <Sheet title={t('companion.title')} onDismiss={() => onClose()}>
      {!isOnline && (
        <Notice
          tone="slate"
          icon="cloud-offline-outline"
          title={t('companion.offline.title')}
          message={t('companion.offline.message')}
        />
      )}
      <LiveLinkCard isOnline={isOnline} />
      <OverdueAlertCard isOnline={isOnline} onOpenContacts={() => onClose('contacts')} />
    </Sheet>
  );
}

/** Returns the function that opens the sheet. */
export function useSafetySheet(): () => Promise<void> {
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  return async () => {
    const next = await showOverlay<'contacts'>((close) => <SafetySheet onClose={close} />);
    if (next === 'contacts') navigation.navigate('EmergencyContacts');
  };
}
