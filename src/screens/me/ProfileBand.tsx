import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetTripTotalsQuery } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import LoadFailureNotice from '../../components/LoadFailureNotice';
import RiderBand from '../../components/RiderBand';
import { useMe } from '../../hooks/useMe';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/format';
import { useStable } from '../stable/useStable';

function formatTotal(value: number | undefined): string {
  return value === undefined ? '–' : formatNumber(value);
}

export default function ProfileBand({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const { data: totals, error } = useGetTripTotalsQuery(undefined, { skip: !useIsFocused() });
  const horseCount = useStable().currentData?.horses.length;
  return (
    <>
      <RiderBand
        rider={me}
        statistics={[
          {
            value: formatTotal(totals?.tripCount),
            label: t('me.rideCount', { count: totals?.tripCount ?? 0 }),
          },
          { value: formatTotal(totals?.distanceKm), label: t('me.kilometers') },
          {
            value: formatTotal(horseCount),
            label: t('stable.horseCount', { count: horseCount ?? 0 }),
          },
        ]}
      >
        <View style={styles.edit}>
          <IconButton
            isFloating
            icon="create-outline"
            label={t('me.profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </View>
      </RiderBand>
      {!totals && !!error && (
        <View style={styles.failure}>
          <LoadFailureNotice error={error} onRetry={onRetry} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { padding: spacing.gutter, paddingBottom: spacing.xs },
  edit: { position: 'absolute', top: spacing.sm, end: spacing.gutter },
});
