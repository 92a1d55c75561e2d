import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, shadows, sizes, spacing } from '../theme';
import Button from './Button';
import Card from './Card';
import Row from './Row';
import Text from './Text';

/** The part of a map that a MapCard covers. */
export const MAP_CARD_INSETS = { top: sizes.distressClearance - spacing.gutter, bottom: 0 };

interface MapStatusProps {
  message: string;
  isLoading?: boolean;
  action?: { label: string; onPress: () => void };
}

export function MapStatus({ message, isLoading, action }: MapStatusProps) {
  return (
    <Row style={styles.status}>
      {isLoading && <ActivityIndicator color={colors.accentText} />}
      <Text variant="label" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && <Button isCompact variant="link" {...action} />}
    </Row>
  );
}

/** Floats at the top of a map, because the distress button and the credit take the bottom. */
export default function MapCard({ children }: { children: ReactNode }) {
  return (
    <Card isFlush style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    boxShadow: shadows.floating,
  },
  status: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  message: { flex: 1 },
});
