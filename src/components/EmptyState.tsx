import { StyleSheet, View } from 'react-native';

import type { Region } from '../api/generated/endpoints';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { colors, radii, spacing } from '../theme';
import Button from './Button';
import Icon from './Icon';
import type { IconName } from './Icon';
import Landscape from './Landscape';
import Text from './Text';

const ILLUSTRATION_SIZE = 160;
/** On a short phone, a smaller illustration leaves room for the guidance. */
const COMPACT_ILLUSTRATION_SIZE = 104;
const TILE_SIZE_RATIO = 0.45;
const TILE_OVERLAP_RATIO = 0.6;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  region?: Region;
  isIllustrated?: boolean;
}

function Illustration({ icon, region }: Pick<EmptyStateProps, 'icon' | 'region'>) {
  const size = useIsShortWindow() ? COMPACT_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE;
  const tileSize = Math.round(size * TILE_SIZE_RATIO);
  const marginTop = -tileSize * TILE_OVERLAP_RATIO - spacing.sm;
  return (
    <>
      <Landscape
        region={region}
        seed={icon}
        aspectRatio={1}
        // Directly above the tile, the sun would read as a person's head.
        sunX={0.28}
        style={[styles.illustration, { width: size, height: size }]}
      />
      <View style={[styles.tile, { width: tileSize, height: tileSize, marginTop }]}>
        <Icon name={icon} size={Math.round(tileSize / 2)} />
      </View>
    </>
  );
}

export default function EmptyState({
  icon,
  title,
  message,
  action,
  region,
  isIllustrated = true,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {isIllustrated && <Illustration icon={icon} region={region} />}
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text isCentered>{message}</Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  illustration: { borderRadius: radii.round },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  action: { alignSelf: 'stretch', marginTop: spacing.md },
});
