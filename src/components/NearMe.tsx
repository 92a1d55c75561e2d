import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NearMe } from '../hooks/useNearMe';
import { useDevice } from '../hooks/useRuntime';
import { spacing } from '../theme';
import Chip from './Chip';
import Notice from './Notice';

export function NearMeChip({ nearMe }: { nearMe: NearMe }) {
  const { t } = useTranslation();
  const isEnabled = nearMe.status !== 'off';
  return (
    <Chip
      label={t(nearMe.status === 'locating' ? 'common.nearMe.locating' : 'common.nearMe.label')}
      icon="locate-outline"
      isSelected={isEnabled}
      onPress={isEnabled ? nearMe.disable : nearMe.enable}
    />
  );
}

/** Goes beneath a ChipRow, and says why the list is not sorted by distance. */
export function NearMeNotice({ nearMe: { status, enable } }: { nearMe: NearMe }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  if (status !== 'denied' && status !== 'unavailable') return null;
  const action =
    status === 'denied'
      ? { label: t('common.actions.openSettings'), onPress: () => links.openSettings() }
      : { label: t('common.actions.retry'), onPress: enable };
  return (
    <View style={styles.notice}>
      <Notice
        icon="location-outline"
        title={t(`common.nearMe.${status}`)}
        message={t('common.nearMe.unsorted')}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
