import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Region } from '../api/generated/endpoints';
import { colors, radii, spacing } from '../theme';
import Button from './Button';
import Icon from './Icon';
import type { IconName } from './Icon';
import Landscape from './Landscape';
import Text from './Text';

const ILLUSTRATION_SIZE = 160;
/** On a short phone, a smaller illustration leaves room for the guidance. */
const COMPACT_ILLUSTRATION_SIZE = 104;
const COMPACT_WINDOW_HEIGHT = 700;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  region?: Region;
  isIllustrated?: boolean;
}

function Illustration({ icon, region }: Pick<EmptyStateProps, 'icon' | 'region'>) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const size = isCompact ? COMPACT_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE;
  return (
    <>
      <Landscape
        region={region}
        seed={icon}
        aspectRatio={1}
        style={[styles.illustration, { width: size, height: size }]}
      />
      <View style={styles.tile}>
        <Icon name={icon} size={34} />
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
    marginTop: -52,
    marginBottom: spacing.xs,
    padding: spacing.md + 2,
    borderRadius: radii.card,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  action: { alignSelf: 'stretch', marginTop: spacing.md },
});
