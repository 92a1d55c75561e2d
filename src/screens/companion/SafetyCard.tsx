import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import type { IconName } from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { spacing } from '../../theme';

interface SafetyCardProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  errorMessage: string | null;
  children: ReactNode;
}

export default function SafetyCard({ icon, title, isOn, errorMessage, children }: SafetyCardProps) {
  const { t } = useTranslation();
  const tone = isOn ? 'green' : 'slate';
  return (
    <Card style={styles.card}>
      <Row gap={spacing.md}>
        <IconTile icon={icon} tone={tone} />
        <Text variant="cardTitle" role="heading" style={styles.title}>
          {title}
        </Text>
        <View>
          <Badge tone={tone} label={t(isOn ? 'companion.on' : 'companion.off')} />
        </View>
      </Row>
      {errorMessage && <Notice tone="red" icon="alert-circle-outline" title={errorMessage} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, title: { flex: 1 } });
