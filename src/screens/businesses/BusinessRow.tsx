import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Badge from '../../components/Badge';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { spacing } from '../../theme';
import { formatDistance } from '../../utils/format';
import BusinessBadges from './BusinessBadges';
import type { BadgedBusiness } from './BusinessBadges';
import { BUSINESS_TILES } from './businessLabels';

export interface BusinessRowProps {
  business: BadgedBusiness & { name: string; serviceArea: string; distanceKm?: number | null };
  /** Opens the listing by default. */
  onPress?: () => void;
  trailing?: ReactNode;
  hasDivider?: boolean;
}

export default function BusinessRow({ business, onPress, ...rowProps }: BusinessRowProps) {
  const navigation = useNavigation();
  const { id, name, type, serviceArea, distanceKm } = business;
  // The rider's position is rounded to about 1 km, so a smaller figure would be false precision.
  const distance =
    typeof distanceKm === 'number' && formatDistance(Math.max(1, Math.round(distanceKm)));
  return (
    <ListRow
      title={name}
      subtitle={serviceArea}
      leading={<IconTile {...BUSINESS_TILES[type]} size={52} />}
      onPress={onPress ?? (() => navigation.navigate('BusinessDetail', { businessId: id }))}
      {...rowProps}
    >
      <Row wraps gap={spacing.xs} style={styles.badges}>
        <BusinessBadges business={business} />
        {distance && <Badge icon="location-outline" label={distance} />}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
});
