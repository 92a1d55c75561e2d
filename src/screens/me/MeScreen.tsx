import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ApiTag } from '../../api/endpointTypes';
import { api } from '../../api/generated/endpoints';
import MenuRow from '../../components/MenuRow';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useAppDispatch } from '../../stores/hooks';
import { colors, spacing } from '../../theme';
import MyAdsRow from '../boards/MyAdsRow';
import MyBusinessesRow from '../businesses/MyBusinessesRow';
import SavedRoutesMenuRow from '../companion/SavedRoutesMenuRow';
import EmergencyContactsRow from '../distress/EmergencyContactsRow';
import EditorRow from '../editor/EditorRow';
import MyReportsRow from '../hazards/MyReportsRow';
import HiddenProfileNotice from '../moderation/HiddenProfileNotice';
import MyStableRow from '../stable/MyStableRow';
import { MyTripsRow, UnsentItemsRow } from './menuRows';
import ProfileBand from './ProfileBand';
import { useSignOut } from './useSignOut';

/** The queries behind the profile and the rows' subtitles. */
const TAGS: ApiTag[] = [
  'users',
  'moderation',
  'editor',
  'horses',
  'trips',
  'ads',
  'businesses',
  'hazards',
];

export default function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const handleSignOut = useSignOut();
  const dispatch = useAppDispatch();

  const handleRefresh = () => {
    dispatch(api.util.invalidateTags(TAGS));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };

  return (
    <Screen background={colors.card}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <OfflineBanner />
      <ScrollContent isFlush onRefresh={handleRefresh}>
        <ProfileBand onRetry={handleRefresh} />
        {/* Each area supplies its own row. The tab stays mounted, so a row skips its query while
            the tab is hidden, and reads `data`, which keeps the last result. */}
        <View style={styles.menu}>
          <HiddenProfileNotice />
          <UnsentItemsRow />
          <EditorRow />
          <MyStableRow />
          <MyTripsRow />
          <SavedRoutesMenuRow />
          <MyAdsRow />
          <MyBusinessesRow />
          <MyReportsRow />
          <EmergencyContactsRow />
          <MenuRow
            icon="settings-outline"
            title={t('me.settings.title')}
            subtitle={t('me.settings.subtitle')}
            onPress={() => navigation.navigate('Settings')}
          />
          <MenuRow
            icon="log-out-outline"
            title={t('me.signOut.action')}
            trailing={null}
            onPress={handleSignOut}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.accentTint },
  menu: { paddingHorizontal: spacing.gutter },
});
