import { StyleSheet } from 'react-native';

import { isActive } from '../../companion/LiveRideStore';
import { colors, spacing } from '../../theme';
import { useLiveRide } from './hooks';
import SafetyButton from './SafetyButton';
import UnsentEndNotice from './UnsentEndNotice';

/** Above the tabs, so that a link or an alert is never active unnoticed. */
export default function SafetyBar() {
  return (
    <>
      <UnsentEndNotice style={styles.notice} />
      {isActive(useLiveRide()) && <SafetyButton />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.sm, backgroundColor: colors.page } });
