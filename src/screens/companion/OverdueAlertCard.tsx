import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { extendReturnTime, getReturnTimeMs } from '../../companion/returnTime';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { useEmergencyContacts } from '../distress/hooks';
import AlertStatusNotice from './AlertStatusNotice';
import { useLiveRide } from './hooks';
import ReturnTimePicker from './ReturnTimePicker';
import SafetyCard from './SafetyCard';
import { useSafetyCommand } from './useSafetyCommand';

const DEFAULT_DELAY_MINUTES = 120;
const EXTENSIONS_MINUTES = [30, 60] as const;

interface OverdueAlertCardProps {
  isOnline: boolean;
  /** Omit it where the contacts cannot be edited. */
  onOpenContacts?: () => void;
}

function MutedReminderNotice() {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const [isMuted, setIsMuted] = useState(false);
  useEffect(() => {
    const readPermission = async () =>
      setIsMuted((await device.pushScheduler.getPermission()) !== 'granted');
    void readPermission();
    return device.system.subscribeToForeground(() => void readPermission());
  }, [device]);
  if (!isMuted) return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title={t('companion.alert.muted')}
      action={{
        label: t('common.actions.openSettings'),
        onPress: () => device.links.openSettings(),
      }}
    />
  );
}

export default function OverdueAlertCard({ isOnline, onOpenContacts }: OverdueAlertCardProps) {
  const { t } = useTranslation();
  const { device, liveRide } = useRuntime();
  const { confirmed } = useLiveRide();
  const { contacts, isKnown } = useEmergencyContacts();
  const { runningName, errorMessage, runCommand } = useSafetyCommand();
  const [returnAtMs, setReturnAtMs] = useState(() => getReturnTimeMs(DEFAULT_DELAY_MINUTES));
  const returnAt = confirmed?.returnAt;
  const isReachable = (confirmed?.reachableContactCount ?? 0) > 0;

  const handleArm = () =>
    runCommand('arm', async () => {
      // First, because iOS refuses to schedule the reminders until it is granted.
      await device.pushScheduler.requestPermission();
      await liveRide.setReturnTime(returnAtMs);
    });

  const contactsButton = onOpenContacts && (
    <Button
      variant="outline"
      icon="people-outline"
      label={t('companion.alert.openContacts')}
      onPress={onOpenContacts}
    />
  );

  const renderControls = () => {
    if (confirmed && returnAt) {
      return (
        <>
          <AlertStatusNotice ride={confirmed} returnAt={returnAt} />
          <MutedReminderNotice />
          {!isReachable && contactsButton}
          <Row>
            {EXTENSIONS_MINUTES.map((minutes) => (
              <Button
                key={minutes}
                variant="outline"
                label={t(`companion.alert.extend${minutes}`)}
                isBusy={runningName === `extend${minutes}`}
                isDisabled={!isOnline}
                onPress={() =>
                  runCommand(`extend${minutes}`, () =>
                    liveRide.setReturnTime(extendReturnTime(returnAt, minutes)),
                  )
                }
                style={styles.button}
              />
            ))}
          </Row>
          <Button
            variant="dangerLink"
            label={t('companion.alert.disarm')}
            isBusy={runningName === 'disarm'}
            isDisabled={!isOnline}
            onPress={() => runCommand('disarm', () => liveRide.clearReturnTime())}
          />
        </>
      );
    }
    if (isKnown && contacts.length === 0) {
      return (
        <>
          <Text variant="metadata">{t('companion.alert.off')}</Text>
          <Notice icon="person-add-outline" title={t('companion.alert.needsContact')} />
          {contactsButton}
        </>
      );
    }
    return (
      <>
        <Text variant="metadata">{t('companion.alert.off')}</Text>
        <ReturnTimePicker valueMs={returnAtMs} onChange={setReturnAtMs} />
        <Button
          icon="shield-checkmark-outline"
          label={t('companion.alert.arm')}
          isBusy={runningName === 'arm'}
          isDisabled={!isOnline}
          onPress={handleArm}
        />
        {errorMessage && contactsButton}
      </>
    );
  };

  return (
    <SafetyCard
      icon="alarm-outline"
      title={t('companion.alert.title')}
      isOn={isReachable}
      errorMessage={errorMessage}
    >
      {renderControls()}
    </SafetyCard>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, alignSelf: 'stretch' } });
