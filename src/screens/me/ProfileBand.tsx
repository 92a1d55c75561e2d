import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetTripTotalsQuery } from '../../api/generated/endpoints';
import Avatar from '../../components/Avatar';
import IconButton from '../../components/IconButton';
import StatisticsPanel from '../../components/StatisticsPanel';
import Text from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { colors, radii, spacing } from '../../theme';
import { formatNumber, joinDetails } from '../../utils/format';
import { useStable } from '../stable/useStable';

function formatTotal(value: number | undefined): string {
  return value === undefined ? '–' : formatNumber(value);
}

export default function ProfileBand() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const totals = useGetTripTotalsQuery().currentData;
  const horseCount = useStable().currentData?.horses.length;
  return (
    <View style={styles.band}>
      <View style={styles.ring}>
        <Avatar user={me ?? null} size={92} />
      </View>
      <Text variant="title" role="heading" isCentered>
        {me?.displayName ?? t('common.tabs.Me')}
      </Text>
      <Text variant="metadata" color={colors.body} style={styles.details}>
        {joinDetails(
          me?.level && t(`common.levels.${me.level}`),
          me?.region && t(`common.regions.${me.region}`),
        )}
      </Text>
      <StatisticsPanel
        statistics={[
          { value: formatTotal(totals?.tripCount), label: t('me.rideCount') },
          { value: formatTotal(totals?.distanceKm), label: t('me.kilometers') },
          {
            value: formatTotal(horseCount),
            label: t('stable.horseCount', { count: horseCount ?? 0 }),
          },
        ]}
      />
      <View style={styles.edit}>
        <IconButton
          isFloating
          icon="create-outline"
          label={t('me.profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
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
  edit: { position: 'absolute', top: spacing.sm, end: spacing.gutter },
});
