import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeRouteAlert } from '../../companion/routeAlertTexts';
import Notice from '../../components/Notice';
import { radii, shadows } from '../../theme';
import { useRecorder } from '../trips/useRecorder';
import { useFollowStatus, useIsSafetyCollapsed, useLiveRide } from './hooks';
import SafetyButton from './SafetyButton';
import UnsentEndNotice from './UnsentEndNotice';

function RouteNotice() {
  const { isOffRoute, hazardAhead } = useFollowStatus();
  if (isOffRoute) {
    return <Notice tone="red" icon="navigate" {...describeRouteAlert({ type: 'offRoute' })} />;
  }
  return (
    hazardAhead && (
      <Notice icon="warning" {...describeRouteAlert({ type: 'hazard', ...hazardAhead })} />
    )
  );
}

/** Shown over the recorder's map. */
export default function CompanionBanners() {
  const { t } = useTranslation();
  const { endedRecordingId } = useLiveRide();
  const isSafetyCollapsed = useIsSafetyCollapsed();
  const wasEndedByStop = useRecorder(({ ride }) => ride?.id === endedRecordingId);
  return (
    <>
      <RouteNotice />
      {!isSafetyCollapsed && <SafetyButton style={styles.button} />}
      <UnsentEndNotice />
      {wasEndedByStop && <Notice icon="shield-outline" title={t('companion.endedByStop')} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.card, boxShadow: shadows.floating },
});
