import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AdSummary } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import RefusalNotice from '../../components/RefusalNotice';
import Row from '../../components/Row';
import { spacing } from '../../theme';
import AdBadges from './AdBadges';
import AdExpiry from './AdExpiry';
import AdRow from './AdRow';
import { useAdOwnerActions } from './useAdOwnerActions';

export default function MyAdCard({ ad }: { ad: AdSummary }) {
  const { t } = useTranslation();
  const { primaryAction, secondaryAction, openMenu } = useAdOwnerActions(ad);
  const menuButton = (
    <IconButton icon="ellipsis-vertical" label={t('common.actions.more')} onPress={openMenu} />
  );
  return (
    <Card isFlush style={styles.card}>
      <AdRow ad={ad} trailing={menuButton}>
        <Row wraps style={styles.status}>
          <AdBadges showsActive ad={ad} />
          <AdExpiry ad={ad} />
        </Row>
      </AdRow>
      <RefusalNotice entityId={ad.id} />
      <Row>
        <Button isCompact variant="link" {...primaryAction} style={styles.button} />
        {secondaryAction && (
          <Button isCompact variant="link" {...secondaryAction} style={styles.button} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingStart: spacing.md, paddingEnd: spacing.xs },
  status: { marginTop: spacing.xs },
  button: { flex: 1, paddingHorizontal: 0 },
});
