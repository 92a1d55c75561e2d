import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useDevice } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../stores/hooks';
import { locationExplanationDismissed } from '../../stores/preferences';
import { spacing } from '../../theme';

interface LocationPermissionCardProps {
  /** Hides the card for good once the rider has answered or dismissed it. */
  isOneTime?: boolean;
}

/** Asks for location ahead of an emergency. It renders nothing once precise location is allowed. */
export default function LocationPermissionCard({ isOneTime }: LocationPermissionCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links } = useDevice();
  const { permission, requestPermission } = useLocationPermission();
  const isDismissed = useAppSelector(
    ({ preferences }) => preferences.isLocationExplanationDismissed,
  );
  if (!permission || permission === 'granted' || (isOneTime && isDismissed)) return null;

  const canPrompt = permission === 'undetermined' || permission === 'denied';
  const handleDismiss = () => dispatch(locationExplanationDismissed());
  const handleAllow = async () => {
    await (canPrompt ? requestPermission() : links.openSettings());
    handleDismiss();
  };

  return (
    <Card style={styles.card}>
      <Row gap={spacing.md} style={styles.explanation}>
        <IconTile icon="location-outline" tone="amber" />
        <View style={styles.fill}>
          <Text variant="cardTitle">{t('distress.permission.title')}</Text>
          <Text variant="metadata">{t('distress.permission.explanation')}</Text>
        </View>
      </Row>
      <Row wraps>
        <Button
          label={t(canPrompt ? 'distress.permission.allow' : 'common.actions.openSettings')}
          isCompact
          style={styles.allow}
          onPress={handleAllow}
        />
        {isOneTime && (
          <Button
            label={t('distress.permission.dismiss')}
            variant="link"
            isCompact
            onPress={handleDismiss}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  explanation: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  allow: { flexGrow: 1 },
});
