import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListTripsQuery } from '../../api/generated/endpoints';
import MenuRow from '../../components/MenuRow';
import { useAllOperations } from '../../outbox/useOperations';
import { formatDay } from '../../utils/dates';

export function MyTripsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trips = useListTripsQuery({}, { skip: !useIsFocused() }).data?.items;
  const describeTrips = () =>
    trips?.[0] ? t('me.trips.last', { day: formatDay(trips[0].startedAt) }) : t('me.trips.none');
  return (
    <MenuRow
      icon="trail-sign-outline"
      tone="amber"
      title={t('me.trips.title')}
      subtitle={trips && describeTrips()}
      onPress={() => navigation.navigate('MyTrips')}
    />
  );
}

export function UnsentItemsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const operations = useAllOperations();
  const failedCount = operations.filter(({ error }) => error).length;
  if (operations.length === 0) return null;
  return (
    <MenuRow
      icon="cloud-upload-outline"
      tone={failedCount > 0 ? 'red' : 'blue'}
      title={t('me.unsent.title')}
      subtitle={
        failedCount > 0
          ? t('me.unsent.failed', { count: failedCount })
          : t('me.unsent.count', { count: operations.length })
      }
      onPress={() => navigation.navigate('UnsentItems')}
    />
  );
}
