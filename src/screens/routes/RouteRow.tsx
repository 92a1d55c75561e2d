import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ListRow from '../../components/ListRow';
import TrackOutline from '../../components/TrackOutline';
import { colors, radii } from '../../theme';
import type { Track } from '../../utils/geo';
import type { RouteView } from './pendingRoutes';
import { describeRoute, getRouteTitle } from './routeLabels';

export interface RouteRowProps {
  route: Track &
    Pick<RouteView, 'id' | 'title' | 'titleEn' | 'distanceKm' | 'difficulty' | 'region'>;
  /** Opens the route by default. */
  onPress?: () => void;
  trailing?: ReactNode;
  hasDivider?: boolean;
  children?: ReactNode;
}

export default function RouteRow({ route, onPress, ...rowProps }: RouteRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={getRouteTitle(route)}
      subtitle={describeRoute(route)}
      leading={
        <View style={styles.outline}>
          <TrackOutline track={route} />
        </View>
      }
      onPress={onPress ?? (() => navigation.navigate('RouteDetail', { routeId: route.id }))}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.thumbnail, backgroundColor: colors.accentTint },
});
