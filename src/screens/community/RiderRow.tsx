import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { UserSummary } from '../../api/generated/endpoints';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';

interface RiderRowProps {
  rider: UserSummary;
  subtitle?: string;
  trailing?: ReactNode;
  isTrailingWide?: boolean;
  hasDivider?: boolean;
  children?: ReactNode;
}

/** A row that opens the rider's profile. */
export default function RiderRow({ rider, ...rowProps }: RiderRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={rider.displayName}
      leading={<Avatar user={rider} size={48} />}
      onPress={() => navigation.navigate('RiderProfile', { userId: rider.id })}
      {...rowProps}
    />
  );
}
