import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { useOperations } from '../../outbox/useOperations';
import { useLiveRide } from './hooks';
import SafetyCard from './SafetyCard';
import { useSafetyCommand } from './useSafetyCommand';

export default function LiveLinkCard({ isOnline }: { isOnline: boolean }) {
  const { t } = useTranslation();
  const { device, liveRide } = useRuntime();
  const shareUrl = useLiveRide().confirmed?.shareUrl;
  const isRevoking = useOperations('revokeLiveLink').length > 0;
  const { runningName, errorMessage, runCommand } = useSafetyCommand();

  const handleShare = () =>
    runCommand('share', async () => {
      const url = shareUrl ?? (await liveRide.share());
      if (url) await device.share.shareText(`${t('companion.link.invitation')}\n${url}`);
    });

  return (
    <SafetyCard
      icon="radio-outline"
      title={t('companion.link.title')}
      isOn={!!shareUrl}
      errorMessage={errorMessage}
    >
      {isRevoking ? (
        <Notice icon="time-outline" title={t('companion.link.revoking')} />
      ) : (
        <Text variant="metadata">{t(shareUrl ? 'companion.link.on' : 'companion.link.off')}</Text>
      )}
      <Row>
        <Button
          icon={shareUrl ? undefined : 'share-social-outline'}
          label={t(shareUrl ? 'companion.link.shareAgain' : 'companion.link.share')}
          isBusy={runningName === 'share'}
          isDisabled={isRevoking || (!shareUrl && !isOnline)}
          onPress={handleShare}
          style={styles.button}
        />
        {shareUrl && (
          <Button
            variant="outline"
            label={t('companion.link.revoke')}
            onPress={() => runCommand('revoke', () => liveRide.revokeLink())}
            style={styles.button}
          />
        )}
      </Row>
    </SafetyCard>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, alignSelf: 'stretch' } });
