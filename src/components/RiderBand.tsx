import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Me } from '../api/generated/endpoints';
import { colors, radii, spacing } from '../theme';
import { joinDetails } from '../utils/format';
import Avatar from './Avatar';
import StatisticsPanel from './StatisticsPanel';
import type { Statistic } from './StatisticsPanel';
import Text from './Text';

interface RiderBandProps {
  /** Undefined while it loads. */
  rider: Pick<Me, 'displayName' | 'avatarUrl' | 'level' | 'region'> | undefined;
  statistics: Statistic[];
  children?: ReactNode;
}

/** The amber head of a profile. */
export default function RiderBand({ rider, statistics, children }: RiderBandProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.band}>
      <View style={styles.ring}>
        <Avatar user={rider ?? null} size={92} />
      </View>
      <Text variant="title" role="heading" isCentered>
        {rider?.displayName ?? t('common.tabs.Me')}
      </Text>
      <Text variant="metadata" color={colors.body} style={styles.details}>
        {joinDetails(
          rider?.level && t(`common.levels.${rider.level}`),
          rider?.region && t(`common.regions.${rider.region}`),
        )}
      </Text>
      <StatisticsPanel statistics={statistics} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center', padding: spacing.gutter, backgroundColor: colors.accentTint },
  ring: {
    marginBottom: spacing.xs,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  details: { marginBottom: spacing.md },
});
