import { StyleSheet } from 'react-native';

import { colors, spacing } from '../theme';
import Icon from './Icon';
import type { IconName } from './Icon';
import Row from './Row';
import Text from './Text';

interface MetadataProps {
  icon: IconName;
  label: string;
  color?: string;
}

export default function Metadata({ icon, label, color = colors.secondary }: MetadataProps) {
  return (
    <Row gap={spacing.xs} style={styles.shrinking}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="metadata" color={color} style={styles.shrinking}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
