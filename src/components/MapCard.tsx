import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorMessage } from '../i18n/errorMessages';
import { colors, shadows, sizes, spacing } from '../theme';
import Button from './Button';
import Card from './Card';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** The part of a map that a MapCard covers. */
export const MAP_CARD_INSETS = { top: sizes.distressClearance - spacing.gutter, bottom: 0 };

interface MapStatusProps {
  message: string;
  isLoading?: boolean;
  action?: { label: string; onPress: () => void };
}

function MapStatus({ message, isLoading, action }: MapStatusProps) {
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

interface MapCardProps {
  /** Set while a marker is selected. `renderRow` is undefined until its item has loaded. */
  selection?: { renderRow?: (closeButton: ReactNode) => ReactNode; error: unknown };
  onClearSelection: () => void;
  /** Describes the area in view, once it has loaded. */
  summary?: Omit<MapStatusProps, 'isLoading'>;
  error: unknown;
  onRetry: () => void;
}

function MapCardContent({ selection, onClearSelection, summary, error, onRetry }: MapCardProps) {
  const { t } = useTranslation();
  const close = { label: t('common.actions.close'), onPress: onClearSelection };
  const retry = { label: t('common.actions.retry'), onPress: onRetry };
  if (selection?.renderRow) return selection.renderRow(<IconButton icon="close" {...close} />);
  if (selection?.error) {
    return <MapStatus message={getErrorMessage(selection.error)} action={close} />;
  }
  if (error) return <MapStatus message={getErrorMessage(error)} action={retry} />;
  if (!summary || selection) return <MapStatus isLoading message={t('common.loading')} />;
  return <MapStatus {...summary} />;
}

/** Floats at the top of a map, because the distress button and the credit take the bottom. */
export default function MapCard(props: MapCardProps) {
  return (
    <Card isFlush style={styles.card}>
      <MapCardContent {...props} />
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
