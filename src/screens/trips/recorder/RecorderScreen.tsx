import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import { useToast } from '../../../components/overlays/ToastHost';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useLocationPermission } from '../../../hooks/useLocationPermission';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RootScreenProps } from '../../../navigation/types';
import { colors, radii, spacing } from '../../../theme';
import CompanionBanners from '../../companion/CompanionBanners';
import { useRoute } from '../../routes/useRoute';
import { useRecorder } from '../useRecorder';
import { useRideActions } from '../useRideActions';
import RecorderMap from './RecorderMap';
import RidePanel from './RidePanel';
import StartPanel from './StartPanel';

/** Explains a missing permission, with the action that can grant it. Null if none is missing. */
function usePermissionPrompt() {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { permission, requestPermission } = useLocationPermission();
  if (permission === undefined || permission === 'granted') return null;
  const canRequest = permission === 'undetermined' || permission === 'denied';
  return {
    title: t(`trips.permission.${permission}.title`),
    message: t(`trips.permission.${permission}.message`),
    action: canRequest
      ? { label: t('trips.permission.allow'), onPress: requestPermission }
      : { label: t('common.actions.openSettings'), onPress: () => device.links.openSettings() },
  };
}

export default function RecorderScreen({ route, navigation }: RootScreenProps<'Recorder'>) {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const toast = useToast();
  const { startRide } = useRideActions();
  const permissionPrompt = usePermissionPrompt();
  const status = useRecorder(({ ride }) => ride?.status);
  const requestedRouteId = route.params?.routeId;
  const routeId = useRecorder(({ ride }) => (ride ? ride.routeId : requestedRouteId));
  const guideRoute = useRoute(routeId ?? undefined).currentData;

  // Opening another route during a ride changes only the guide line.
  useEffect(() => {
    const { ride } = recorder.getState();
    if (!ride || ride.status === 'stopped') return;
    if (!requestedRouteId || requestedRouteId === ride.routeId) return;
    void recorder.setRoute(requestedRouteId);
    toast.show(t('trips.recorder.routeChanged'), 'info');
  }, [recorder, requestedRouteId, t, toast]);

  const handleStop = async () => {
    await recorder.stopRide();
    navigation.replace('SaveTrip');
  };

  if (permissionPrompt && !status) {
    return (
      <Screen title={t('trips.recorder.title')}>
        <ScrollContent>
          <EmptyState icon="location-outline" {...permissionPrompt} />
        </ScrollContent>
      </Screen>
    );
  }

  const panel = status ? (
    <RidePanel status={status} onStop={handleStop} />
  ) : (
    <StartPanel route={guideRoute} onStart={() => startRide(requestedRouteId)} />
  );
  return (
    <Screen background={colors.mapLand} footer={panel} footerStyle={styles.panel}>
      <RecorderMap guide={guideRoute}>
        {permissionPrompt && <Notice tone="red" icon="location-outline" {...permissionPrompt} />}
        <CompanionBanners />
      </RecorderMap>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    paddingTop: spacing.gutter,
    borderTopWidth: 0,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.dark,
  },
});
